import { writeFileSync } from 'node:fs';
import { stringify } from 'csv-stringify/sync';
import { loadCommunes } from './communes';
import { geocodeCommunes } from './geocoding';
import { buildPostcodes } from './postcodes';

const OUTPUT_URL = new URL('../../../server/internal/geo/postcodes.csv', import.meta.url);
const COORDINATE_DECIMALS = 4;

const communes = loadCommunes();
const rows = buildPostcodes(communes, geocodeCommunes(communes)).map(
  ({ code, mainCommune, position }) => ({
    postcode: code,
    label: mainCommune.name.replace(/ Arrondissement$/, ''),
    lat: position.point.lat.toFixed(COORDINATE_DECIMALS),
    lng: position.point.lng.toFixed(COORDINATE_DECIMALS),
    coordinate_source: position.source,
  }),
);

writeFileSync(OUTPUT_URL, stringify(rows, { header: true }));
console.log(`Wrote ${rows.length} postcodes to ${OUTPUT_URL.pathname}`);
