import { bboxClip } from '@turf/bbox-clip';
import { flatten } from '@turf/flatten';
import { polygonSmooth } from '@turf/polygon-smooth';
import type { BBox, LineString, MultiLineString, MultiPolygon, Polygon, Position } from 'geojson';
import { DATA_BOUNDS } from './map-data';

export type Area = Polygon | MultiPolygon;
export type Line = LineString | MultiLineString;

const SMOOTHING_ITERATION_COUNT = 3;

/** Returns the parts of `geometries` inside `bounds`, as single polygons or lines. */
function clipGeometries<Part>(geometries: (Area | Line)[], bounds: BBox): Part[] {
  return geometries
    .flatMap((geometry) => flatten(geometry).features)
    .map((part) => bboxClip(part as Parameters<typeof bboxClip>[0], bounds).geometry)
    .filter((geometry) => geometry.coordinates.length > 0)
    .flatMap((geometry) => flatten(geometry).features)
    .map((part) => part.geometry as Part);
}

export function clipAreas(areas: Area[], bounds: BBox = DATA_BOUNDS): Polygon[] {
  return clipGeometries(areas, bounds);
}

export function clipLines(lines: Line[]): LineString[] {
  return clipGeometries(lines, DATA_BOUNDS);
}

export function extractOutlines(polygon: Polygon): LineString[] {
  return polygon.coordinates.map((coordinates) => ({ type: 'LineString', coordinates }));
}

export function smoothPolygon(polygon: Polygon): Area {
  return polygonSmooth(polygon, { iterations: SMOOTHING_ITERATION_COUNT }).features[0].geometry;
}

function interpolatePosition(start: Position, end: Position, ratio: number): Position {
  return start.map((value, axis) => value + (end[axis] - value) * ratio);
}

/** Applies Chaikin's algorithm. The end points stay fixed, so that junctions stay connected. */
export function smoothLine(line: LineString): LineString {
  let positions = line.coordinates;
  for (let iteration = 0; iteration < SMOOTHING_ITERATION_COUNT; iteration++) {
    const innerPositions = positions
      .slice(1)
      .flatMap((end, index) =>
        [0.25, 0.75].map((ratio) => interpolatePosition(positions[index], end, ratio)),
      );
    positions = [positions[0], ...innerPositions, positions[positions.length - 1]];
  }
  return { type: 'LineString', coordinates: positions };
}
