import type { VectorTileFeature } from '@mapbox/vector-tile';
import { type Coords, GridLayer } from 'leaflet';
import {
  DETAIL_TILE_ZOOM,
  formatTileKey,
  type LayerName,
  OVERVIEW_TILE_ZOOM,
  TILE_EXTENT,
} from '../src/map-data';
import { getTile } from './data';
import { createContext } from './dom';

/** A style without `lineWidth` is a fill. Widths are pixels at `FULL_WIDTH_ZOOM`. */
type Style = { layer: LayerName; color: string; lineWidth?: number; minZoom?: number };

const TILE_SIZE = 256;
const FULL_WIDTH_ZOOM = 10;
const WIDTH_FACTOR_PER_ZOOM = 1.35;
const LAND_COLOR = '#E1F3E6';
const WATER_COLOR = '#A9DFEE';

/** In drawing order. */
const STYLES: Style[] = [
  { layer: 'urbanAreas', color: '#ECF4EA', lineWidth: 9 },
  { layer: 'urbanAreas', color: '#F4F0E8' },
  { layer: 'departments', color: '#C9DADD', lineWidth: 1, minZoom: 7 },
  { layer: 'border', color: '#8FB0BC', lineWidth: 2 },
  { layer: 'rivers', color: WATER_COLOR, lineWidth: 4 },
  { layer: 'water', color: WATER_COLOR },
  { layer: 'roads', color: '#D5DAD6', lineWidth: 4, minZoom: 7 },
  { layer: 'roads', color: '#FFFFFF', lineWidth: 2.6, minZoom: 7 },
  { layer: 'motorways', color: '#EDBF6E', lineWidth: 4.6 },
  { layer: 'motorways', color: '#FDDF9E', lineWidth: 3 },
];

function createPath(feature: VectorTileFeature): Path2D {
  const path = new Path2D();
  for (const [start, ...points] of feature.loadGeometry()) {
    path.moveTo(start.x, start.y);
    points.forEach(({ x, y }) => path.lineTo(x, y));
  }
  return path;
}

/** Draws the part of a stored tile that the displayed tile at `coords` covers. */
function drawTile(context: CanvasRenderingContext2D, { x, y, z: zoom }: Coords): void {
  const sourceZoom = zoom < DETAIL_TILE_ZOOM ? OVERVIEW_TILE_ZOOM : DETAIL_TILE_ZOOM;
  const overzoom = 2 ** (zoom - sourceZoom);
  const tile = getTile(
    formatTileKey(sourceZoom, Math.floor(x / overzoom), Math.floor(y / overzoom)),
  );
  const pixelsPerUnit = (TILE_SIZE * overzoom) / TILE_EXTENT;
  const widthScale = WIDTH_FACTOR_PER_ZOOM ** (zoom - FULL_WIDTH_ZOOM) / pixelsPerUnit;

  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.translate(-(x % overzoom) * TILE_SIZE, -(y % overzoom) * TILE_SIZE);
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.lineCap = context.lineJoin = 'round';

  for (const style of STYLES.filter(({ minZoom = 0 }) => zoom >= minZoom)) {
    const layer = tile?.layers[style.layer];
    context.fillStyle = context.strokeStyle = style.color;
    for (let index = 0; layer && index < layer.length; index++) {
      const path = createPath(layer.feature(index));
      if (style.lineWidth) {
        context.lineWidth = style.lineWidth * widthScale;
        context.stroke(path);
      } else {
        context.fill(path, 'evenodd');
      }
    }
  }
}

export class BaseLayer extends GridLayer {
  protected override createTile(coords: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(TILE_SIZE * window.devicePixelRatio);
    const context = createContext(canvas);
    context.scale(canvas.width / TILE_SIZE, canvas.height / TILE_SIZE);
    drawTile(context, coords);
    return canvas;
  }
}
