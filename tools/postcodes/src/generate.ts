import { writeFileSync } from 'node:fs';
import { stringify } from 'csv-stringify/sync';
import { sort } from 'd3-array';
import { type Commune, loadCommunes } from './communes';
import { geocodeCommunes } from './geocoding';
import type { Point } from './geometry';
import { buildPostcodes } from './postcodes';

const SERVER_DIRECTORY_URL = new URL('../../../server/', import.meta.url);
const COORDINATE_DECIMALS = 4;

function formatLabel(commune: Commune): string {
  return commune.name.replace(/ Arrondissement$/, '');
}

function formatPoint(point: Point | undefined): { lat: string; lng: string } {
  return {
    lat: point?.lat.toFixed(COORDINATE_DECIMALS) ?? '',
    lng: point?.lng.toFixed(COORDINATE_DECIMALS) ?? '',
  };
}

function writeTable(filePath: string, rows: Record<string, string>[]): void {
  const url = new URL(filePath, SERVER_DIRECTORY_URL);
  writeFileSync(url, stringify(rows, { header: true }));
  console.log(`Wrote ${rows.length} rows to ${url.pathname}`);
}

const communes = loadCommunes();
const geocoded = geocodeCommunes(communes);
const pointsByInseeCode = new Map(geocoded.map((commune) => [commune.inseeCode, commune.point]));

const postcodes = buildPostcodes(communes, geocoded);
const postcodeRows = postcodes.map(({ code, mainCommune, position }) => ({
  postcode: code,
  label: formatLabel(mainCommune),
  ...formatPoint(position.point),
  coordinate_source: position.source,
}));
const communeRows = communes.flatMap((commune) =>
  commune.postcodes.map((postcode) => ({
    postcode,
    label: formatLabel(commune),
    ...formatPoint(pointsByInseeCode.get(commune.inseeCode)),
    department: commune.departmentCode,
  })),
);

writeTable('internal/geo/postcodes.csv', postcodeRows);
writeTable(
  'internal/geo/communes.csv',
  sort(communeRows, (row) => row.postcode),
);
writeTable(
  'bench/dataset/populations.csv',
  postcodes.map(({ code, population }) => ({ postcode: code, population: String(population) })),
);
