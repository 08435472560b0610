import type { Area } from '../../damage/domain/area';

export const SCENE_WIDTH = 140;
export const SCENE_HEIGHT = 80;

export const SIDE_PATHS = {
  body: 'M14 58c-3 0-5-2-5-5v-9c0-4 2-6 5-8l10-11c3-3 7-5 12-5h33c5 0 9 1 13 5l13 11 24 4c7 1 12 5 12 11v3c0 3-2 4-5 4z',
  rearWindow: 'M24 36l7-8c2-2 4-3 7-3h14v11z',
  frontWindow: 'M56 25h13c3 0 6 1 9 3.5l8.5 7.5H56z',
  door: 'M54 39h35v15H54z',
  wing: 'M92 39l26 4c3 1 5 2 6 4v7H92z',
  rearPanel: 'M16 39h35v15H13V44z',
} as const;

// The front and the rear share one outline.
export const END_PATHS = {
  body: 'M32 60V46c0-5 2-8 5-11l7-20c1-4 4-6 8-6h36c4 0 7 2 8 6l7 20c3 3 5 6 5 11v14z',
  roof: 'M44 15c1-4 4-6 8-6h36c4 0 7 2 8 6l1 3H43z',
  window: 'M46 21h48l4 13H42z',
  bonnet: 'M41 37h58l3 8H38z',
  bumper: 'M30 55h80v6c0 3-2 5-5 5H35c-3 0-5-2-5-5z',
  leftMirror: 'M37 35h-9c-4 0-4-7 0-7h6z',
  rightMirror: 'M103 35h9c4 0 4-7 0-7h-6z',
} as const;

export interface CaptureScene {
  readonly view: 'left' | 'right' | 'front' | 'rear';
  readonly panelPath: string;
  /** The x and y on which the close-up is centred. */
  readonly focus: readonly [number, number];
  /** Selects the close-up's advice. */
  readonly surface: 'upright' | 'bumper' | 'flat' | 'glass' | 'mirror';
}

export const CAPTURE_SCENES: Record<Area, CaptureScene> = {
  front_bumper: { view: 'front', panelPath: END_PATHS.bumper, focus: [94, 60], surface: 'bumper' },
  rear_bumper: { view: 'rear', panelPath: END_PATHS.bumper, focus: [94, 60], surface: 'bumper' },
  left_door: { view: 'left', panelPath: SIDE_PATHS.door, focus: [73, 47], surface: 'upright' },
  right_door: { view: 'right', panelPath: SIDE_PATHS.door, focus: [73, 47], surface: 'upright' },
  wing: { view: 'right', panelPath: SIDE_PATHS.wing, focus: [100, 45], surface: 'upright' },
  bonnet: { view: 'front', panelPath: END_PATHS.bonnet, focus: [84, 41], surface: 'flat' },
  roof: { view: 'front', panelPath: END_PATHS.roof, focus: [80, 14], surface: 'flat' },
  windscreen: { view: 'front', panelPath: END_PATHS.window, focus: [82, 28], surface: 'glass' },
  rear_window: { view: 'rear', panelPath: END_PATHS.window, focus: [82, 28], surface: 'glass' },
  side_window: {
    view: 'right',
    panelPath: SIDE_PATHS.frontWindow,
    focus: [67, 31],
    surface: 'glass',
  },
  mirror: {
    view: 'front',
    panelPath: END_PATHS.rightMirror,
    focus: [109, 31.5],
    surface: 'mirror',
  },
  other: { view: 'right', panelPath: SIDE_PATHS.rearPanel, focus: [25, 45], surface: 'upright' },
};
