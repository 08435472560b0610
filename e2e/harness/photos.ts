import { PNG } from 'pngjs';

export const PHOTO_WIDTH = 320;
const PHOTO_HEIGHT = 240;
const BAND_COUNT = 8;
const BAND_AMPLITUDE = 80;

/** The colour that makes server/dev's fake classifier return each result. */
const COLORS = {
  scratch: [150, 150, 150],
  dent: [200, 60, 60],
  brokenGlass: [60, 60, 200],
  lowConfidence: [210, 200, 60],
  notVehicle: [60, 180, 60],
  classifierError: [200, 60, 200],
  blurred: [150, 150, 150],
  dark: [20, 20, 20],
} as const;

export type PhotoKind = keyof typeof COLORS;

/** Encodes a PNG image of one colour. A blurred photo has soft bands, which average to it. */
export function createPhoto(kind: PhotoKind): Buffer {
  const image = new PNG({ width: PHOTO_WIDTH, height: PHOTO_HEIGHT });
  const amplitude = kind === 'blurred' ? BAND_AMPLITUDE : 0;
  const row = Array.from({ length: PHOTO_WIDTH }, (_, x) => {
    const offset = amplitude * Math.sin((2 * Math.PI * BAND_COUNT * x) / PHOTO_WIDTH);
    return [...COLORS[kind].map((channel) => channel + offset), 255];
  });
  image.data.fill(Buffer.from(row.flat()));
  return PNG.sync.write(image);
}
