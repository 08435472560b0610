// The contract between the generator and the page.

/** West, south, east and north limits of the data, in degrees. */
export const DATA_BOUNDS: [number, number, number, number] = [-6.5, 40.6, 10.8, 51.9];

export const OVERVIEW_TILE_ZOOM = 5;
export const DETAIL_TILE_ZOOM = 8;
export const TILE_EXTENT = 4096;

export type LayerName =
  'urbanAreas' | 'departments' | 'border' | 'rivers' | 'water' | 'roads' | 'motorways';

export type Town = [name: string, lat: number, lng: number, population: number];

/** Each value is gzipped, then encoded in base64. */
export type MapData = {
  /** Mapbox Vector Tiles by `formatTileKey`. */
  tiles: Record<string, string>;
  /** A JSON array of `Town`, by descending population. */
  towns: string;
};

export function formatTileKey(zoom: number, x: number, y: number): string {
  return `${zoom}/${x}/${y}`;
}
