import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { BBox, FeatureCollection, Geometry, GeometryCollection } from 'geojson';
import { read as readShapefile } from 'shapefile';
import {
  type Area,
  clipAreas,
  clipLines,
  extractOutlines,
  type Line,
  smoothLine,
  smoothPolygon,
} from './geometry';
import type { LayerName } from './map-data';

type Properties = Record<string, unknown>;

const NATURAL_EARTH_URL = new URL(
  '../build/natural-earth/share/cartopy/shapefiles/natural_earth/',
  import.meta.url,
);

/** The OpenStreetMap sea lacks the Étang de Berre, which Natural Earth's ocean has. */
const BERRE_LAGOON_BOUNDS: BBox = [4.99, 43.38, 5.26, 43.58];

async function loadNaturalEarth<G extends Geometry>(
  name: string,
  isIncluded: (properties: Properties) => boolean = () => true,
): Promise<G[]> {
  const path = fileURLToPath(new URL(`${name}.shp`, NATURAL_EARTH_URL));
  if (!existsSync(path)) {
    throw new Error(`shapefile ${path} does not exist: run "npm run download"`);
  }
  const { features } = await readShapefile(path);
  return features
    .filter((feature) => feature.geometry && isIncluded(feature.properties ?? {}))
    .map((feature) => feature.geometry as G);
}

function loadGeoMap<T>(name: string): T {
  const url = new URL(import.meta.resolve(`@geo-maps/${name}/map.geo.json`));
  return JSON.parse(readFileSync(url, 'utf8')) as T;
}

async function loadRoads(isMotorway: boolean): Promise<Geometry[]> {
  const roads = await loadNaturalEarth<Line>(
    'cultural/ne_10m_roads',
    ({ type, expressway }) =>
      !String(type).startsWith('Ferry') && (expressway === 1) === isMotorway,
  );
  return clipLines(roads).map(smoothLine);
}

async function loadDepartments(): Promise<Geometry[]> {
  const departments = await loadNaturalEarth<Area>(
    'cultural/ne_10m_admin_1_states_provinces_lakes',
    // Natural Earth pads its strings with NUL characters.
    (properties) => String(properties.adm0_a3).startsWith('FRA'),
  );
  return clipAreas(departments).flatMap(extractOutlines);
}

/** Includes the territorial sea, whose outline the water layer covers. */
function loadBorder(): Geometry[] {
  const areas = loadGeoMap<FeatureCollection<Area>>('countries-maritime-10m')
    .features.filter((country) => country.properties?.A3 === 'FRA')
    .map((country) => country.geometry);
  return clipAreas(areas).flatMap(extractOutlines);
}

async function loadWater(): Promise<Geometry[]> {
  const seas = loadGeoMap<GeometryCollection<Area>>('earth-seas-10m').geometries;
  const lakes = await loadNaturalEarth<Area>('physical/ne_10m_lakes');
  const oceans = await loadNaturalEarth<Area>('physical/ne_10m_ocean');
  const inlandWater = [...clipAreas(lakes), ...clipAreas(oceans, BERRE_LAGOON_BOUNDS)];
  return [...clipAreas(seas), ...inlandWater.map(smoothPolygon)];
}

export async function loadLayers(): Promise<Record<LayerName, Geometry[]>> {
  const urbanAreas = await loadNaturalEarth<Area>('cultural/ne_10m_urban_areas');
  const rivers = await loadNaturalEarth<Line>('physical/ne_10m_rivers_lake_centerlines');
  return {
    urbanAreas: clipAreas(urbanAreas).map(smoothPolygon),
    departments: await loadDepartments(),
    border: loadBorder(),
    rivers: clipLines(rivers).map(smoothLine),
    water: await loadWater(),
    roads: await loadRoads(false),
    motorways: await loadRoads(true),
  };
}
