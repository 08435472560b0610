import { type Bounds, layerGroup, type Map as LeafletMap, type Point, point } from 'leaflet';
import type { Town } from '../src/map-data';
import { createBox, createSquare, getViewport, listCandidateCenters, overlapsAny } from './boxes';
import { decodeTowns } from './data';
import { createContext, createElement, createMarker } from './dom';

const PANE = 'towns';
const LABEL_MARGIN = 12;
const DOT_SIZE = 8;

/** Labels also cover this share of the viewport beyond each edge, so that a drag reveals them. */
const VIEWPORT_PADDING_RATIO = 0.4;

/** Zooms that are absent show every town. */
const MIN_POPULATION_BY_ZOOM: Record<number, number> = {
  6: 70_000,
  7: 20_000,
  8: 7000,
  9: 2500,
  10: 1000,
};

/** Pins cluster in city centres, so a label can move up to `maxGapKm` from its town's point. */
const LABEL_STYLES = [
  { minPopulation: 200_000, kind: 'large', font: '17px display', height: 20, maxGapKm: 6 },
  { minPopulation: 30_000, kind: 'medium', font: '14px bodyStrong', height: 16, maxGapKm: 1 },
  { minPopulation: 0, kind: 'small', font: '12px bodyStrong', height: 14, maxGapKm: 0 },
];

type LabelStyle = (typeof LABEL_STYLES)[number];

// Pixels between a town's point and the near edge of its label.
const ADJACENT_GAP = 5;
/** Clears the driver's marker, which is often on the centre of a town. */
const COVERED_GAP = 16;
const DETACHED_GAPS = [16, 26, 38, 52, 68, 84];

export class TownLabels {
  private readonly towns = decodeTowns();
  private readonly markers = layerGroup();
  private readonly textContext = createContext(document.createElement('canvas'));

  constructor(private readonly map: LeafletMap) {
    map.createPane(PANE).setAttribute('aria-hidden', 'true');
    this.markers.addTo(map);
  }

  /** Labels towns by descending population. `obstacles` are in layer pixels. */
  render(obstacles: readonly Bounds[]): void {
    const viewport = getViewport(this.map);
    const occupiedBoxes = [...obstacles];
    this.markers.clearLayers();

    for (const town of this.listNearbyTowns()) {
      const [name, lat, lng, population] = town;
      const [style] = LABEL_STYLES.filter(({ minPopulation }) => population >= minPopulation);
      this.textContext.font = style.font;
      const size = point(this.textContext.measureText(name).width, style.height);
      const anchor = this.map.latLngToLayerPoint([lat, lng]);
      const center = listCandidateCenters(
        anchor,
        size,
        this.listGaps(anchor, style, obstacles),
      ).find((candidate) => !overlapsAny(createBox(candidate, size), occupiedBoxes));
      if (!center) {
        continue;
      }
      // A label that the edge would cut keeps its space, so that a drag doesn't move the others.
      occupiedBoxes.push(createBox(center, size, LABEL_MARGIN));
      const box = createBox(center, size);
      if (viewport.contains(box) || !viewport.overlaps(box)) {
        this.addLabel(town, style, center.subtract(anchor));
      }
    }
  }

  private listNearbyTowns(): Town[] {
    const paddedBounds = this.map.getBounds().pad(VIEWPORT_PADDING_RATIO);
    const minPopulation = MIN_POPULATION_BY_ZOOM[this.map.getZoom()] ?? 0;
    return this.towns.filter(
      ([, lat, lng, population]) =>
        population >= minPopulation && paddedBounds.contains([lat, lng]),
    );
  }

  private listGaps(anchor: Point, style: LabelStyle, obstacles: readonly Bounds[]): number[] {
    const [start, end] = [anchor, anchor.add([1, 0])].map((pixel) =>
      this.map.layerPointToLatLng(pixel),
    );
    const isCovered = overlapsAny(createSquare(anchor, DOT_SIZE), obstacles);
    const maxGap = Math.max(
      (style.maxGapKm * 1000) / start.distanceTo(end),
      isCovered ? COVERED_GAP : 0,
    );
    return [ADJACENT_GAP, ...DETACHED_GAPS.filter((gap) => gap <= maxGap)];
  }

  private addLabel([name, lat, lng]: Town, style: LabelStyle, offset: Point): void {
    const text = createElement('span', 'town-name', name);
    Object.assign(text.style, { font: style.font, left: `${offset.x}px`, top: `${offset.y}px` });
    const element = createElement('div', `town town-${style.kind}`);
    element.append(text);
    this.markers.addLayer(createMarker([lat, lng], element, PANE));
  }
}
