import { loadCommunes } from '../../postcodes/src/communes';
import { GEONAMES_COLUMNS, loadGeoNamesRows } from '../../postcodes/src/gazetteers';
import { type GeocodedCommune, geocodeCommunes } from '../../postcodes/src/geocoding';
import { DATA_BOUNDS, type Town } from './map-data';

const COORDINATE_DECIMALS = 3;
const MIN_FOREIGN_POPULATION = 10_000;

/** The postcode generator omits the cities that it splits into arrondissements. */
const SPLIT_CITY_NAMES = ['Paris', 'Lyon', 'Marseille'];

/** GeoNames' feature code for a district of a town. */
const DISTRICT_FEATURE_CODE = 'PPLX';

/** Lowers an arrondissement's priority, so that its label yields to the neighbouring towns. */
const ARRONDISSEMENT_POPULATION_FACTOR = 0.2;

function convertCommune({ name, point, population, isArrondissement }: GeocodedCommune): Town {
  const factor = isArrondissement ? ARRONDISSEMENT_POPULATION_FACTOR : 1;
  return [name.replace(/ Arrondissement$/, ''), point.lat, point.lng, population * factor];
}

function loadGeoNamesTowns(): Town[] {
  const [west, south, east, north] = DATA_BOUNDS;
  return loadGeoNamesRows()
    .filter((row) => row[GEONAMES_COLUMNS.featureCode] !== DISTRICT_FEATURE_CODE)
    .filter(
      (row) =>
        row[GEONAMES_COLUMNS.country] !== 'FR' ||
        SPLIT_CITY_NAMES.includes(row[GEONAMES_COLUMNS.name]),
    )
    .map((row): Town => [
      row[GEONAMES_COLUMNS.name],
      Number(row[GEONAMES_COLUMNS.lat]),
      Number(row[GEONAMES_COLUMNS.lng]),
      Number(row[GEONAMES_COLUMNS.population]),
    ])
    .filter(([, lat, lng]) => lat > south && lat < north && lng > west && lng < east)
    .filter(([, , , population]) => population >= MIN_FOREIGN_POPULATION);
}

/** Returns the towns by descending population. Values are rounded so that they compress. */
export function loadTowns(): Town[] {
  return [...geocodeCommunes(loadCommunes()).map(convertCommune), ...loadGeoNamesTowns()]
    .sort((first, second) => second[3] - first[3])
    .map(([name, lat, lng, population]) => [
      name,
      Number(lat.toFixed(COORDINATE_DECIMALS)),
      Number(lng.toFixed(COORDINATE_DECIMALS)),
      Number(population.toPrecision(2)),
    ]);
}
