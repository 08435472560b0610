import { greatest, group } from 'd3-array';
import { type Commune, groupCommunesByPostcode } from './communes';
import {
  type DepartmentPlace,
  type InseePlace,
  loadGeoNamesWithInseeCodes,
  loadGeoNamesWithoutInseeCodes,
  loadSimpleMapsPlaces,
  normalizeName,
} from './gazetteers';
import { calculateDistanceKm, calculateMedianPoint, type Point } from './geometry';

export type GeocodedCommune = Commune & { point: Point };

const MAX_EPCI_MEDIAN_DISTANCE_KM = 35;
const MAX_EPCI_NEIGHBOR_DISTANCE_KM = 20;

/** Returns the communes that a gazetteer locates. Most villages under 500 people are absent. */
export function geocodeCommunes(communes: Commune[]): GeocodedCommune[] {
  const geoNamesMatches = removeOutliers(matchGeoNames(communes));
  return [...geoNamesMatches, ...matchSimpleMaps(communes, geoNamesMatches)];
}

function matchGeoNames(communes: Commune[]): GeocodedCommune[] {
  const inseePlaces = loadGeoNamesWithInseeCodes();
  const placesByInseeCode = group(inseePlaces, (place) => place.inseeCode);
  const placesByDepartment = group<DepartmentPlace, [string]>(
    [...inseePlaces, ...loadGeoNamesWithoutInseeCodes()],
    (place) => place.departmentCode,
  );

  return communes.flatMap((commune) => {
    const departmentPlaces = placesByDepartment.get(commune.departmentCode) ?? [];
    const place = commune.isArrondissement
      ? findArrondissement(commune, departmentPlaces)
      : (findByInseeCode(commune, placesByInseeCode) ?? findByName(commune, departmentPlaces));
    return place ? [{ ...commune, point: place.point }] : [];
  });
}

/**
 * GeoNames gives an arrondissement its city's INSEE code and a name such as "Lyon 03" or
 * "Paris 12 Reuilly". Its duplicates named "Paris 12e Arrondissement" are inaccurate and don't match.
 */
function findArrondissement(commune: Commune, places: DepartmentPlace[]): DepartmentPlace {
  const [city, ordinal] = normalizeName(commune.name).split(' ');
  const paddedNumber = String(parseInt(ordinal, 10)).padStart(2, '0');
  const namePattern = new RegExp(`^${city} ${paddedNumber}\\b`);
  const match = places.find((place) => namePattern.test(place.normalizedName));
  if (!match) {
    throw new Error(`no GeoNames place matches ${namePattern} for INSEE code ${commune.inseeCode}`);
  }
  return match;
}

function findByInseeCode(
  commune: Commune,
  placesByInseeCode: Map<string, InseePlace[]>,
): DepartmentPlace | undefined {
  const places =
    placesByInseeCode.get(commune.inseeCode) ??
    commune.formerInseeCodes.flatMap((code) => placesByInseeCode.get(code) ?? []);
  return findByName(commune, places) ?? greatest(places, (place) => place.population);
}

function findByName(commune: Commune, places: DepartmentPlace[]): DepartmentPlace | undefined {
  const normalizedName = normalizeName(commune.name);
  return places.find((place) => place.normalizedName === normalizedName);
}

/** Removes points far from the rest of their EPCI, except the only point of a postcode. */
function removeOutliers(communes: GeocodedCommune[]): GeocodedCommune[] {
  const communesByEpci = groupCommunesByEpci(communes);
  const communesByPostcode = groupCommunesByPostcode(communes);
  return communes.filter(
    (commune) =>
      commune.postcodes.some((postcode) => communesByPostcode.get(postcode)?.length === 1) ||
      !isOutlier(commune, communesByEpci.get(commune.epciCode) ?? []),
  );
}

function isOutlier(commune: GeocodedCommune, epciMembers: GeocodedCommune[]): boolean {
  const neighbors = epciMembers.filter((member) => member !== commune);
  return (
    neighbors.length > 0 &&
    !isNearEpciMedian(commune.point, epciMembers) &&
    neighbors.every(
      ({ point }) => calculateDistanceKm(commune.point, point) > MAX_EPCI_NEIGHBOR_DISTANCE_KM,
    )
  );
}

/** SimpleMaps has no department codes, so the distance to the EPCI rules out homonyms. */
function matchSimpleMaps(communes: Commune[], geocoded: GeocodedCommune[]): GeocodedCommune[] {
  const placesByName = group(loadSimpleMapsPlaces(), (place) => place.normalizedName);
  const communesByEpci = groupCommunesByEpci(geocoded);
  const geocodedInseeCodes = new Set(geocoded.map((commune) => commune.inseeCode));

  return communes
    .filter((commune) => !geocodedInseeCodes.has(commune.inseeCode))
    .flatMap((commune) => {
      const epciMembers = communesByEpci.get(commune.epciCode) ?? [];
      const place = placesByName
        .get(normalizeName(commune.name))
        ?.find(({ point }) => isNearEpciMedian(point, epciMembers));
      return place ? [{ ...commune, point: place.point }] : [];
    });
}

function isNearEpciMedian(point: Point, epciMembers: GeocodedCommune[]): boolean {
  const medianPoint = calculateMedianPoint(epciMembers.map((member) => member.point));
  return (
    medianPoint !== undefined &&
    calculateDistanceKm(point, medianPoint) <= MAX_EPCI_MEDIAN_DISTANCE_KM
  );
}

function groupCommunesByEpci(
  communes: GeocodedCommune[],
): Map<string | undefined, GeocodedCommune[]> {
  return group(
    communes.filter((commune) => commune.epciCode !== undefined),
    (commune) => commune.epciCode,
  );
}
