import { type Bounds, LineUtil, type Point } from 'leaflet';
import { createBox, listCandidateCenters } from './boxes';

/** `anchor` is the position that the pin points at. */
export type PinShape = { anchor: Point; size: Point };
export type Placement = { anchor: Point; center: Point; box: Bounds };

type Layout = { placements: Placement[]; cost: number };

const PIN_MARGIN = 3;
const BEAM_WIDTH = 30;

/** Pixels between an anchor and the near edge of its pin, by preference. */
const STEM_LENGTHS = [14, 26, 42, 62, 88, 120];

// A candidate's base cost is its index in the order of preference, which is below each penalty.
const STEM_CROSSING_PENALTY = 100;
const CLIPPING_PENALTY = 1000;
const OVERLAP_PENALTY = 10_000;

/** Ignores a box that contains the anchor, which every stem crosses. */
function isCrossedByStem(box: Bounds, { anchor, center }: Placement): boolean {
  return !box.contains(anchor) && LineUtil.clipSegment(anchor, center, box) !== false;
}

function calculateObstacleCost(placement: Placement, obstacle: Bounds): number {
  return (
    (placement.box.overlaps(obstacle) ? OVERLAP_PENALTY : 0) +
    (isCrossedByStem(obstacle, placement) ? STEM_CROSSING_PENALTY : 0)
  );
}

function calculatePairCost(first: Placement, second: Placement): number {
  return (
    calculateObstacleCost(first, second.box) +
    (isCrossedByStem(first.box, second) ? STEM_CROSSING_PENALTY : 0)
  );
}

function listCandidates(
  { anchor, size }: PinShape,
  obstacles: readonly Bounds[],
  viewport: Bounds,
): { placement: Placement; cost: number }[] {
  return listCandidateCenters(anchor, size, STEM_LENGTHS).map((center, index) => {
    const placement = { anchor, center, box: createBox(center, size, PIN_MARGIN) };
    const isClipped = viewport.contains(anchor) && !viewport.contains(placement.box);
    const cost = obstacles.reduce(
      (total, obstacle) => total + calculateObstacleCost(placement, obstacle),
      index + (isClipped ? CLIPPING_PENALTY : 0),
    );
    return { placement, cost };
  });
}

/**
 * Finds, by beam search, a placement for each pin that avoids `obstacles` and the other pins and
 * stays in `viewport`. Pins with one anchor therefore fan out around it.
 */
export function calculatePinLayout(
  pins: readonly PinShape[],
  obstacles: readonly Bounds[],
  viewport: Bounds,
): Placement[] {
  let layouts: Layout[] = [{ placements: [], cost: 0 }];
  for (const pin of pins) {
    const candidates = listCandidates(pin, obstacles, viewport);
    layouts = layouts
      .flatMap((layout) =>
        candidates.map(({ placement, cost }) => ({
          placements: [...layout.placements, placement],
          cost: layout.placements.reduce(
            (total, other) => total + calculatePairCost(placement, other),
            layout.cost + cost,
          ),
        })),
      )
      .sort((first, second) => first.cost - second.cost)
      .slice(0, BEAM_WIDTH);
  }
  return layouts[0].placements;
}
