import type { Feature, Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import { DETAIL_TILE_ZOOM, formatTileKey, OVERVIEW_TILE_ZOOM, TILE_EXTENT } from './map-data';

/** In tile units. One unit of a detail tile is half a pixel at zoom 11. */
const SIMPLIFICATION_TOLERANCE = 0.6;

function createTileIndex(geometries: Geometry[]): GeoJSONVT {
  const features = geometries.map((geometry): Feature => ({
    type: 'Feature',
    geometry,
    properties: {},
  }));
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: TILE_EXTENT, tolerance: SIMPLIFICATION_TOLERANCE },
  );
}

function encodeTile(
  indexes: Map<string, GeoJSONVT>,
  zoom: number,
  x: number,
  y: number,
): Uint8Array | undefined {
  const layers = [...indexes].flatMap(([name, index]) => {
    const tile = index.getTile(zoom, x, y);
    return tile?.features.length ? [[name, tile]] : [];
  });
  return layers.length > 0
    ? fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT })
    : undefined;
}

/** Returns the non-empty Mapbox Vector Tiles by `formatTileKey`. */
export function buildTiles(layers: Record<string, Geometry[]>): Map<string, Uint8Array> {
  const indexes = new Map(
    Object.entries(layers).map(([name, geometries]) => [name, createTileIndex(geometries)]),
  );
  const tiles = new Map<string, Uint8Array>();
  for (const zoom of [OVERVIEW_TILE_ZOOM, DETAIL_TILE_ZOOM]) {
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const tile = encodeTile(indexes, zoom, x, y);
        if (tile) {
          tiles.set(formatTileKey(zoom, x, y), tile);
        }
      }
    }
  }
  return tiles;
}
