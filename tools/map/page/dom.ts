import { divIcon, type LatLngExpression, type Marker, marker } from 'leaflet';

/** `text` is set with `textContent`, so it is never parsed as HTML. */
export function createElement(tagName: string, className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}

export function createContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null');
  }
  return context;
}

/** Creates a zero-size marker whose origin is at `position`. `element` positions itself. */
export function createMarker(
  position: LatLngExpression,
  element: HTMLElement,
  pane: string,
  interactive = false,
): Marker {
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return marker(position, { icon, pane, interactive, keyboard: false });
}
