import { greatest, sort, sum } from 'd3-array';
import { type Commune, groupCommunesByPostcode } from './communes';
import type { GeocodedCommune } from './geocoding';
import { calculateCentroid, type Point } from './geometry';

export type Position = { point: Point; source: 'communes' | 'epci' | 'district' };

export type Postcode = {
  code: string;
  /** The commune with the most inhabitants in this postcode. */
  mainCommune: Commune;
  position: Position;
  population: number;
};

export function buildPostcodes(communes: Commune[], geocoded: GeocodedCommune[]): Postcode[] {
  const geocodedByPostcode = groupCommunesByPostcode(geocoded);
  const postcodes = [...groupCommunesByPostcode(communes)].map(([code, members]): Postcode => {
    const mainCommune = greatest(members, calculateWeight) ?? members[0];
    const point = calculateCommuneCentroid(geocodedByPostcode.get(code) ?? []);
    const position: Position | undefined = point
      ? { point, source: 'communes' }
      : approximatePosition(mainCommune, geocoded);
    if (!position) {
      throw new Error(`postcode ${code} has no geocoded commune in its EPCI or district`);
    }
    return { code, mainCommune, position, population: Math.round(sum(members, calculateWeight)) };
  });
  return sort(postcodes, (postcode) => postcode.code);
}

/** Returns the centroid of the commune's EPCI or, failing that, of its administrative district. */
export function approximatePosition(
  { epciCode, districtCode }: Commune,
  geocoded: GeocodedCommune[],
): Position | undefined {
  const epciPoint = calculateCommuneCentroid(
    geocoded.filter((commune) => epciCode !== undefined && commune.epciCode === epciCode),
  );
  if (epciPoint) {
    return { point: epciPoint, source: 'epci' };
  }
  const districtPoint = calculateCommuneCentroid(
    geocoded.filter((commune) => commune.districtCode === districtCode),
  );
  return districtPoint && { point: districtPoint, source: 'district' };
}

function calculateCommuneCentroid(communes: GeocodedCommune[]): Point | undefined {
  return calculateCentroid(
    communes.map((commune) => ({ ...commune.point, weight: calculateWeight(commune) })),
  );
}

/** Splits the population evenly between postcodes. The minimum of 1 covers uninhabited communes. */
function calculateWeight(commune: Commune): number {
  return Math.max(commune.population, 1) / Math.max(commune.postcodes.length, 1);
}
