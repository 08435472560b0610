// The JSON messages between the app and the map page. tools/map imports these types.

export interface MapPoint {
  readonly lat: number;
  readonly lng: number;
}

export interface MapPin extends MapPoint {
  readonly id: string;
  readonly name: string;
  readonly price: string;
  readonly accessibilityLabel: string;
}

/** App to page. Each message replaces the previous one. */
export interface MapState {
  readonly language: string;
  readonly fontScale: number;
  readonly driverPosition: MapPoint;
  readonly radiusKm: number;
  /** In rank order. The first one is highlighted. */
  readonly pins: readonly MapPin[];
  readonly labels: {
    readonly driverPosition: string;
    readonly showRadius: string;
    readonly showPins: string;
    readonly zoomIn: string;
    readonly zoomOut: string;
  };
}

/** Page to app. The page accepts a `MapState` after `ready`, and answers it with `rendered`. */
export type PageMessage =
  | { readonly type: 'ready' | 'rendered' | 'error' }
  | { readonly type: 'pinPress'; readonly pinId: string };
