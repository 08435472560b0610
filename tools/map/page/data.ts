import { VectorTile } from '@mapbox/vector-tile';
import { gunzipSync, strFromU8, strToU8 } from 'fflate';
import { PbfReader } from 'pbf';
import type { MapData, Town } from '../src/map-data';

/** The generator defines this constant when it bundles the page. */
declare const MAP_DATA: MapData;

const decodedTiles = new Map<string, VectorTile>();

function decompressBase64(text: string): Uint8Array {
  return gunzipSync(strToU8(atob(text), true));
}

export function getTile(key: string): VectorTile | undefined {
  if (key in MAP_DATA.tiles && !decodedTiles.has(key)) {
    decodedTiles.set(key, new VectorTile(new PbfReader(decompressBase64(MAP_DATA.tiles[key]))));
  }
  return decodedTiles.get(key);
}

export function decodeTowns(): Town[] {
  return JSON.parse(strFromU8(decompressBase64(MAP_DATA.towns))) as Town[];
}
