import { type Bounds, bounds, Control, control, DomEvent, type Map as LeafletMap } from 'leaflet';
import type { MapState } from '../../../src/features/map/domain/protocol';
import { createElement } from './dom';

const CREDITS = '© OpenStreetMap · GeoNames · Natural Earth';

/** The scale, the credits, the zoom buttons, and the button that alternates between two views. */
export class Controls {
  private readonly fitButton = createElement('button', 'control fit-button');
  private readonly zoomInButton = createElement('button', 'control', '+');
  private readonly zoomOutButton = createElement('button', 'control', '−');

  constructor(
    private readonly map: LeafletMap,
    onFitPress: () => void,
  ) {
    this.fitButton.addEventListener('click', onFitPress);
    this.zoomInButton.addEventListener('click', () => map.zoomIn());
    this.zoomOutButton.addEventListener('click', () => map.zoomOut());
    map.on('zoomend', () => {
      this.zoomInButton.toggleAttribute('disabled', map.getZoom() >= map.getMaxZoom());
      this.zoomOutButton.toggleAttribute('disabled', map.getZoom() <= map.getMinZoom());
    });

    const zoomButtons = createElement('div', 'zoom-buttons');
    zoomButtons.append(this.zoomInButton, this.zoomOutButton);
    control.attribution({ prefix: false }).addAttribution(CREDITS).addTo(map);
    control.scale({ imperial: false, maxWidth: 70 }).addTo(map);
    this.addControl(zoomButtons, 'bottomright');
    this.addControl(this.fitButton, 'topleft');
  }

  setLabels(labels: MapState['labels'], isRadiusFitted: boolean): void {
    this.fitButton.textContent = isRadiusFitted ? labels.showPins : labels.showRadius;
    this.zoomInButton.setAttribute('aria-label', labels.zoomIn);
    this.zoomOutButton.setAttribute('aria-label', labels.zoomOut);
  }

  /** Returns the controls' boxes in layer pixels. The map fills the page. */
  getOccupiedBoxes(): Bounds[] {
    return [...document.querySelectorAll('.leaflet-control')].map((element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return bounds(
        this.map.containerPointToLayerPoint([left, top]),
        this.map.containerPointToLayerPoint([right, bottom]),
      );
    });
  }

  private addControl(element: HTMLElement, position: 'topleft' | 'bottomright'): void {
    DomEvent.disableClickPropagation(element);
    Object.assign(new Control({ position }), { onAdd: () => element }).addTo(this.map);
  }
}
