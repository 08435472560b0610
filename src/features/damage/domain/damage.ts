import type { Schemas } from '../../../core/api/types';

export const DAMAGE_TYPES: readonly Schemas['DamageType'][] = [
  'scratch',
  'dent',
  'crack',
  'broken_glass',
  'paint',
  'other',
];

export const SEVERITIES = [1, 2, 3];

const SEVERITY_NAMES = ['light', 'moderate', 'severe'] as const;

/** Returns the translation key of a severity from 1 to 3. */
export function getSeverityName(severity: number): (typeof SEVERITY_NAMES)[number] {
  return SEVERITY_NAMES[severity - 1] ?? 'moderate';
}
