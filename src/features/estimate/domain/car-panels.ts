import type { Area } from '../../damage/domain/area';

export const DIAGRAM_WIDTH = 320;
export const DIAGRAM_HEIGHT = 168;

export interface CarPanel {
  readonly area: Area;
  /** An SVG path. The car is seen from above and faces right, so its left side is at the top. */
  readonly path: string;
  /** The touch target as x, y, width and height. It is larger than the drawn panel. */
  readonly target: readonly [number, number, number, number];
}

// The first panel of an area is the one highlighted when the area comes from the dropdown.
export const CAR_PANELS = {
  front_bumper: {
    area: 'front_bumper',
    path: 'M276 32c24 3 36 20 36 52s-12 49-36 52l-4-17c15-4 21-16 21-35s-6-31-21-35z',
    target: [276, 0, 44, 168],
  },
  rear_bumper: {
    area: 'rear_bumper',
    path: 'M42 31C18 34 8 50 8 84s10 50 34 53l3-18c-14-3-19-15-19-35s5-32 19-35z',
    target: [0, 0, 36, 168],
  },
  left_door: { area: 'left_door', path: 'M101 25h113l-3 23H104z', target: [100, 0, 88, 52] },
  right_door: { area: 'right_door', path: 'M101 143h113l-3-23H104z', target: [100, 116, 88, 52] },
  front_left_wing: {
    area: 'wing',
    path: 'M218 25c20 0 39 2 54 6l-4 17h-53z',
    target: [228, 0, 48, 52],
  },
  front_right_wing: {
    area: 'wing',
    path: 'M218 143c20 0 39-2 54-6l-4-17h-53z',
    target: [228, 116, 48, 52],
  },
  rear_left_wing: { area: 'wing', path: 'M46 30c15-3 32-5 51-5l3 23H49z', target: [36, 0, 64, 52] },
  rear_right_wing: {
    area: 'wing',
    path: 'M46 138c15 3 32 5 51 5l3-23H49z',
    target: [36, 116, 64, 52],
  },
  bonnet: {
    area: 'bonnet',
    path: 'M219 52h48c16 3 22 14 22 32s-6 29-22 32h-48c6-10 9-20 9-32s-3-22-9-32z',
    target: [228, 52, 48, 64],
  },
  windscreen: {
    area: 'windscreen',
    path: 'M185 57l29-5c7 10 10 20 10 32s-3 22-10 32l-29-5c3-9 4-18 4-27s-1-18-4-27z',
    target: [184, 52, 44, 64],
  },
  roof: {
    area: 'roof',
    path: 'M104 57h77c3 9 4 18 4 27s-1 18-4 27h-77c-2-9-3-18-3-27s1-18 3-27z',
    target: [108, 52, 76, 64],
  },
  rear_window: {
    area: 'rear_window',
    path: 'M100 57l-26-5c-5 10-7 20-7 32s2 22 7 32l26-5c-2-9-3-18-3-27s1-18 3-27z',
    target: [64, 52, 44, 64],
  },
  boot: {
    area: 'other',
    path: 'M69 52H48c-13 3-18 14-18 32s5 29 18 32h21c-4-10-6-20-6-32s2-22 6-32z',
    target: [36, 52, 28, 64],
  },
  left_mirror: {
    area: 'mirror',
    path: 'M204 22l-7-14c8-3 15 3 17 14z',
    target: [188, 0, 40, 52],
  },
  right_mirror: {
    area: 'mirror',
    path: 'M204 146l-7 14c8 3 15-3 17-14z',
    target: [188, 116, 40, 52],
  },
} as const satisfies Record<string, CarPanel>;

export type PanelId = keyof typeof CAR_PANELS;

export const PANEL_IDS = Object.keys(CAR_PANELS) as PanelId[];

/** Returns undefined for a side window, which a view from above does not show. */
export function findPanelId(area: Area): PanelId | undefined {
  return PANEL_IDS.find((panelId) => CAR_PANELS[panelId].area === area);
}
