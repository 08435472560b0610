import type { Prediction } from './analyse';
import type { LabelledPhoto, Rectangle } from './manifest';

const CONFIDENCE_THRESHOLD = 0.5;

export interface Result {
  readonly photo: LabelledPhoto;
  readonly prediction: Prediction;
}

type Predicate = (result: Result) => boolean;

/** The share of the results selected by `appliesTo` that satisfy `isSuccess`. */
export interface Metric {
  readonly label: string;
  readonly appliesTo: Predicate;
  readonly isSuccess: Predicate;
}

const isDamaged: Predicate = ({ photo }) => photo.damageTypes.length > 0;
const isConfident: Predicate = ({ prediction }) => prediction.confidence >= CONFIDENCE_THRESHOLD;
const isTypeCorrect: Predicate = ({ photo, prediction }) =>
  photo.damageTypes.includes(prediction.damageType);
const isPrimaryTypePredicted: Predicate = ({ photo, prediction }) =>
  prediction.damageType === photo.primaryType;
const isRegionCorrect: Predicate = ({ photo, prediction: { region } }) =>
  region !== undefined && photo.boxes.some((box) => containsCentre(box, region));

export const metrics = {
  type: { label: 'Type correct', appliesTo: isDamaged, isSuccess: isTypeCorrect },
  primaryType: { label: 'Primary type', appliesTo: isDamaged, isSuccess: isPrimaryTypePredicted },
  dentRecall: {
    label: 'Dents called dents',
    appliesTo: ({ photo }) => photo.primaryType === 'dent',
    isSuccess: isPrimaryTypePredicted,
  },
  severity: {
    label: 'Severity correct',
    appliesTo: ({ photo }) => photo.severity !== undefined,
    isSuccess: ({ photo, prediction }) => prediction.severity === photo.severity,
  },
  confidentShare: { label: 'Confident', appliesTo: isDamaged, isSuccess: isConfident },
  confidentType: {
    label: 'Type correct when confident',
    appliesTo: (result) => isDamaged(result) && isConfident(result),
    isSuccess: isTypeCorrect,
  },
  undamagedNotConfident: {
    label: 'Undamaged cars not confident',
    appliesTo: ({ photo }) => photo.isUndamaged,
    isSuccess: (result) => !isConfident(result),
  },
  refused: {
    label: 'Non-vehicles refused',
    appliesTo: ({ photo }) => !photo.isVehicle,
    isSuccess: ({ prediction }) => !prediction.isVehicle,
  },
  accepted: {
    label: 'Damaged cars accepted',
    appliesTo: isDamaged,
    isSuccess: ({ prediction }) => prediction.isVehicle,
  },
  markedShare: {
    label: 'Region marked',
    appliesTo: ({ photo }) => photo.boxes.length > 0,
    isSuccess: ({ prediction }) => prediction.region !== undefined,
  },
  markedRegion: {
    label: 'Region correct when marked',
    appliesTo: ({ photo, prediction }) => photo.boxes.length > 0 && prediction.region !== undefined,
    isSuccess: isRegionCorrect,
  },
  region: {
    label: 'Region marked and correct',
    appliesTo: ({ photo }) => photo.boxes.length > 0,
    isSuccess: isRegionCorrect,
  },
} satisfies Record<string, Metric>;

export function computeScore(
  metric: Metric,
  results: readonly Result[],
): { successCount: number; totalCount: number } {
  const applicable = results.filter(metric.appliesTo);
  return {
    successCount: applicable.filter(metric.isSuccess).length,
    totalCount: applicable.length,
  };
}

// The centre is tested rather than any overlap, which a region as large as the photo always has.
function containsCentre(box: Rectangle, region: Rectangle): boolean {
  const x = (region.x0 + region.x1) / 2;
  const y = (region.y0 + region.y1) / 2;
  return x >= box.x0 && x <= box.x1 && y >= box.y0 && y <= box.y1;
}
