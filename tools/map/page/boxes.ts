import { type Bounds, bounds, type Map as LeafletMap, type Point, point } from 'leaflet';

/** By preference: above, below, the sides, then the diagonals. */
const DIRECTIONS = [
  point(0, -1),
  point(0, 1),
  point(1, 0),
  point(-1, 0),
  point(0.7, -1),
  point(-0.7, -1),
  point(0.7, 1),
  point(-0.7, 1),
];

/** Returns the pixel bounds of a box of `size` around `center`, enlarged by `margin` on each side. */
export function createBox(center: Point, size: Point, margin = 0): Bounds {
  const halfSize = size.divideBy(2).add([margin, margin]);
  return bounds(center.subtract(halfSize), center.add(halfSize));
}

export function createSquare(center: Point, side: number): Bounds {
  return createBox(center, point(side, side));
}

export function overlapsAny(box: Bounds, obstacles: readonly Bounds[]): boolean {
  return obstacles.some((obstacle) => obstacle.overlaps(box));
}

/** Returns the visible area in layer pixels. */
export function getViewport(map: LeafletMap): Bounds {
  return bounds(
    map.containerPointToLayerPoint([0, 0]),
    map.containerPointToLayerPoint(map.getSize()),
  );
}

/** Lists the centres of a box of `size` whose near edge is each of `gaps` away from `anchor`. */
export function listCandidateCenters(anchor: Point, size: Point, gaps: readonly number[]): Point[] {
  return gaps.flatMap((gap) =>
    DIRECTIONS.map((direction) =>
      anchor.add(direction.scaleBy(size.divideBy(2).add([gap, gap]))).round(),
    ),
  );
}
