import { PNG } from 'pngjs';

export const PHOTO_WIDTH = 320;
const PHOTO_HEIGHT = 240;

/** The colour that makes server/dev's fake classifier return each result. */
const COLORS = {
  scratch: [150, 150, 150],
  dent: [200, 60, 60],
  brokenGlass: [60, 60, 200],
  lowConfidence: [210, 200, 60],
  notVehicle: [60, 180, 60],
  classifierError: [200, 60, 200],
} as const;

export type PhotoKind = keyof typeof COLORS;

/** Encodes a PNG image of one colour. */
export function createPhoto(kind: PhotoKind): Buffer {
  const image = new PNG({ width: PHOTO_WIDTH, height: PHOTO_HEIGHT });
  image.data.fill(Buffer.from([...COLORS[kind], 255]));
  return PNG.sync.write(image);
}
