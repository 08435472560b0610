import {
  type Bounds,
  bounds,
  layerGroup,
  type Map as LeafletMap,
  type Point,
  point,
} from 'leaflet';
import type { MapPin } from '../../../src/features/map/domain/protocol';
import { createSquare, getViewport } from './boxes';
import { createElement, createMarker } from './dom';
import { calculatePinLayout } from './pin-layout';

type PinView = { pin: MapPin; button: HTMLElement; stem: HTMLElement };

const PIN_PANE = 'pins';
const STEM_PANE = 'stems';
const ANCHOR_SIZE = 12;

function applyOffset({ button, stem }: PinView, offset: Point): void {
  button.style.left = `${offset.x}px`;
  button.style.top = `${offset.y}px`;
  stem.style.width = `${Math.hypot(offset.x, offset.y)}px`;
  stem.style.transform = `rotate(${Math.atan2(offset.y, offset.x)}rad)`;
}

export class Pins {
  private readonly markers = layerGroup();
  private views: PinView[] = [];
  private occupiedBoxes: Bounds[] = [];

  constructor(
    private readonly map: LeafletMap,
    private readonly onPress: (pinId: string) => void,
  ) {
    map.createPane(STEM_PANE);
    map.createPane(PIN_PANE);
    this.markers.addTo(map);
  }

  replaceAll(pins: readonly MapPin[]): void {
    this.markers.clearLayers();
    this.views = pins.map((pin, index) => this.addPin(pin, index === 0));
  }

  /** Positions the pins clear of each other and of `obstacles`, in layer pixels. */
  layOut(obstacles: readonly Bounds[]): void {
    const shapes = this.views.map(({ pin, button }) => ({
      anchor: this.map.latLngToLayerPoint(pin),
      size: point(button.offsetWidth, button.offsetHeight),
    }));
    const anchorBoxes = shapes.map(({ anchor }) => createSquare(anchor, ANCHOR_SIZE));
    const placements = calculatePinLayout(
      shapes,
      [...obstacles, ...anchorBoxes],
      getViewport(this.map),
    );
    placements.forEach(({ anchor, center }, index) =>
      applyOffset(this.views[index], center.subtract(anchor)),
    );
    this.occupiedBoxes = [
      ...anchorBoxes,
      ...placements.flatMap(({ anchor, center, box }) => [box, bounds(anchor, center)]),
    ];
  }

  /** Returns the boxes of the last layout, in layer pixels. */
  getOccupiedBoxes(): readonly Bounds[] {
    return this.occupiedBoxes;
  }

  private addPin(pin: MapPin, isHighlighted: boolean): PinView {
    const button = createElement('button', isHighlighted ? 'pin pin-highlighted' : 'pin');
    button.setAttribute('aria-label', pin.accessibilityLabel);
    button.append(
      createElement('span', 'pin-price', pin.price),
      createElement('span', 'pin-name', pin.name),
    );
    const stem = createElement('div', 'stem');
    const anchor = createElement('div', 'anchor');
    anchor.append(stem);

    const marker = createMarker(pin, button, PIN_PANE, true);
    // Leaflet's event, unlike the DOM's, does not fire at the end of a drag.
    marker.on('click', () => this.onPress(pin.id));
    this.markers.addLayer(createMarker(pin, anchor, STEM_PANE)).addLayer(marker);
    return { pin, button, stem };
  }
}
