import { type Bounds, circle, latLng, latLngBounds, map as createMap } from 'leaflet';
import type { MapState } from '../../../src/features/map/domain/protocol';
import { DATA_BOUNDS } from '../src/map-data';
import { BaseLayer } from './base-layer';
import { createSquare } from './boxes';
import { Controls } from './controls';
import { createElement, createMarker } from './dom';
import { Pins } from './pins';
import { TownLabels } from './town-labels';

const MIN_ZOOM = 6;
/** Roads and rivers are generalised by 1 to 2 km, which a higher zoom would show. */
const MAX_ZOOM = 11;
const DRIVER_MARKER_SIZE = 24;
const PINS_PADDING: [number, number] = [48, 72];
const RADIUS_PADDING: [number, number] = [8, 8];

const [WEST, SOUTH, EAST, NORTH] = DATA_BOUNDS;

export class ResultsMap {
  private readonly map = createMap('map', {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: latLngBounds([SOUTH, WEST], [NORTH, EAST]),
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
  });
  private readonly townLabels = new TownLabels(this.map);
  private readonly pins: Pins;
  private readonly controls: Controls;
  private readonly radiusCircle = circle([0, 0], {
    radius: 0,
    className: 'radius',
    interactive: false,
  });
  private readonly driverElement = createElement('div', 'driver');
  private readonly driverMarker = createMarker([0, 0], this.driverElement, 'markerPane');
  private isRadiusFitted = false;

  constructor(
    private state: MapState,
    onPinPress: (pinId: string) => void,
  ) {
    const { map } = this;
    this.pins = new Pins(map, onPinPress);
    this.controls = new Controls(map, () => this.fitView(!this.isRadiusFitted));
    this.driverElement.setAttribute('role', 'img');
    map.addLayer(new BaseLayer()).addLayer(this.radiusCircle).addLayer(this.driverMarker);
    // Leaflet fires zoomend before moveend. A drag keeps the pins' layout.
    map.on('zoomend', () => this.layOutPins());
    map.on('moveend', () => this.renderTownLabels());
    map.on('resize', () => this.fitView(this.isRadiusFitted));
    this.render(state);
  }

  render(state: MapState): void {
    this.state = state;
    document.documentElement.lang = state.language;
    document.documentElement.style.setProperty('--fontScale', String(state.fontScale));
    this.driverElement.setAttribute('aria-label', state.labels.driverPosition);
    this.driverMarker.setLatLng(state.driverPosition);
    this.radiusCircle.setLatLng(state.driverPosition).setRadius(state.radiusKm * 1000);
    this.pins.replaceAll(state.pins);
    this.fitView(false);
  }

  /** Fits the whole search radius, or else the driver and the pins. */
  private fitView(isRadiusFitted: boolean): void {
    const { driverPosition, radiusKm, pins, labels } = this.state;
    this.isRadiusFitted = isRadiusFitted;
    this.controls.setLabels(labels, isRadiusFitted);
    const viewBounds = isRadiusFitted
      ? latLng(driverPosition).toBounds(2 * radiusKm * 1000)
      : latLngBounds([driverPosition, ...pins]);
    this.map.fitBounds(viewBounds, {
      padding: isRadiusFitted ? RADIUS_PADDING : PINS_PADDING,
      animate: false,
    });
    this.layOutPins();
    this.renderTownLabels();
  }

  private listFixedObstacles(): Bounds[] {
    const driverPoint = this.map.latLngToLayerPoint(this.state.driverPosition);
    return [createSquare(driverPoint, DRIVER_MARKER_SIZE), ...this.controls.getOccupiedBoxes()];
  }

  private layOutPins(): void {
    this.pins.layOut(this.listFixedObstacles());
  }

  private renderTownLabels(): void {
    this.townLabels.render([...this.listFixedObstacles(), ...this.pins.getOccupiedBoxes()]);
  }
}
