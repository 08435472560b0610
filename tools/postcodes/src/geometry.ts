import { median, sum } from 'd3-array';
import haversineDistance from 'haversine-distance';

export type Point = { lat: number; lng: number };
export type WeightedPoint = Point & { weight: number };

export function calculateDistanceKm(a: Point, b: Point): number {
  return haversineDistance(a, b) / 1000;
}

/** Returns undefined when `points` is empty. */
export function calculateCentroid(points: WeightedPoint[]): Point | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const totalWeight = sum(points, (point) => point.weight);
  return {
    lat: sum(points, (point) => point.lat * point.weight) / totalWeight,
    lng: sum(points, (point) => point.lng * point.weight) / totalWeight,
  };
}

/** Returns the median of each coordinate, or undefined when `points` is empty. */
export function calculateMedianPoint(points: Point[]): Point | undefined {
  const lat = median(points, (point) => point.lat);
  const lng = median(points, (point) => point.lng);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
