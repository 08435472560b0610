import { max, median, min, quantile, rollup, sum } from 'd3-array';
import { groupCommunesByPostcode, loadCommunes } from './communes';
import { geocodeCommunes } from './geocoding';
import { calculateDistanceKm } from './geometry';
import { approximatePosition, buildPostcodes } from './postcodes';

/** Approximate postcodes are mostly rural, so their error is estimated on postcodes this small. */
const RURAL_POSTCODE_MAX_POPULATION = 3000;

function summarizeDistances(distancesKm: number[]): Record<string, number> {
  const roundDistance = (distanceKm = NaN): number => Number(distanceKm.toFixed(1));
  return {
    count: distancesKm.length,
    medianKm: roundDistance(median(distancesKm)),
    p95Km: roundDistance(quantile(distancesKm, 0.95)),
    maxKm: roundDistance(max(distancesKm)),
  };
}

const communes = loadCommunes();
const geocoded = geocodeCommunes(communes);
const postcodes = buildPostcodes(communes, geocoded);
const communesByPostcode = groupCommunesByPostcode(communes);
const geocodedByPostcode = groupCommunesByPostcode(geocoded);
const locatedPostcodes = postcodes.filter(({ position }) => position.source === 'communes');

const communeDistances = locatedPostcodes.flatMap(({ code, position }) =>
  (geocodedByPostcode.get(code) ?? []).map(({ point }) =>
    calculateDistanceKm(point, position.point),
  ),
);

const nearestPostcodeDistances = geocoded.map(
  ({ point }) =>
    min(locatedPostcodes, ({ position }) => calculateDistanceKm(point, position.point)) ?? NaN,
);

const leaveOneOutDistances = locatedPostcodes
  .filter(
    ({ code }) =>
      sum(communesByPostcode.get(code) ?? [], (commune) => commune.population) <
      RURAL_POSTCODE_MAX_POPULATION,
  )
  .flatMap(({ code, mainCommune, position }) => {
    const otherCommunes = geocoded.filter((commune) => !commune.postcodes.includes(code));
    const approximation = approximatePosition(mainCommune, otherCommunes);
    return approximation ? [calculateDistanceKm(approximation.point, position.point)] : [];
  });

const populationShare =
  sum(geocoded, (commune) => commune.population) / sum(communes, (commune) => commune.population);

console.log(
  `Geocoded ${geocoded.length} of ${communes.length} communes`,
  `(${(populationShare * 100).toFixed(1)}% of the population)`,
);
console.log(
  'Postcodes by coordinate_source:',
  Object.fromEntries(
    rollup(
      postcodes,
      (members) => members.length,
      ({ position }) => position.source,
    ),
  ),
);
console.table({
  'commune to its postcode': summarizeDistances(communeDistances),
  'commune to the nearest postcode': summarizeDistances(nearestPostcodeDistances),
  'approximation, leave-one-out': summarizeDistances(leaveOneOutDistances),
});
