import type { Schemas } from '../../../core/api/types';

/** What the driver picks: a zone, or one window of the glass zone. */
export type Area = Exclude<Schemas['Zone'], 'glass'> | Schemas['GlassPanel'];

export interface ZoneSelection {
  readonly zone: Schemas['Zone'];
  readonly glassPanel?: Schemas['GlassPanel'];
}

export const AREAS: readonly Area[] = [
  'front_bumper',
  'rear_bumper',
  'left_door',
  'right_door',
  'wing',
  'bonnet',
  'roof',
  'windscreen',
  'rear_window',
  'side_window',
  'mirror',
  'other',
];

export function convertZoneToArea({ zone, glassPanel = 'windscreen' }: ZoneSelection): Area {
  return zone === 'glass' ? glassPanel : zone;
}

export function convertAreaToZone(area: Area): ZoneSelection {
  if (area === 'windscreen' || area === 'rear_window' || area === 'side_window') {
    return { zone: 'glass', glassPanel: area };
  }
  return { zone: area };
}
