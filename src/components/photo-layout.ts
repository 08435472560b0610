import type { Schemas } from '../core/api/types';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rectangle extends Size {
  readonly left: number;
  readonly top: number;
}

export interface PhotoLayout {
  /** The whole image, relative to the frame, which it can overflow. */
  readonly image: Rectangle;
  /** The part of the region that is inside the frame. */
  readonly region: Rectangle;
}

/** Centres `focus`, from 0 to 1 along the image, as far as the image still covers the frame. */
function calculateOffset(frameLength: number, imageLength: number, focus: number): number {
  const overflow = imageLength - frameLength;
  if (overflow <= 0) {
    return (frameLength - imageLength) / 2;
  }
  return Math.min(0, Math.max(-overflow, frameLength / 2 - focus * imageLength));
}

/** Scales a photo into `frame`, and shifts a crop towards the centre of `region`. */
export function calculatePhotoLayout(
  frame: Size,
  photo: Size,
  { x0, y0, x1, y1 }: Schemas['Region'],
  resizeMode: 'cover' | 'contain',
): PhotoLayout {
  const scales = [frame.width / photo.width, frame.height / photo.height];
  const scale = resizeMode === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const left = calculateOffset(frame.width, width, (x0 + x1) / 2);
  const top = calculateOffset(frame.height, height, (y0 + y1) / 2);

  const regionLeft = Math.max(0, left + x0 * width);
  const regionTop = Math.max(0, top + y0 * height);
  return {
    image: { left, top, width, height },
    region: {
      left: regionLeft,
      top: regionTop,
      width: Math.min(frame.width, left + x1 * width) - regionLeft,
      height: Math.min(frame.height, top + y1 * height) - regionTop,
    },
  };
}
