import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export interface Rectangle {
  readonly x0: number;
  readonly y0: number;
  readonly x1: number;
  readonly y1: number;
}

/** The labels of one manifest row. Empty `damageTypes` mean unknown, unless `isUndamaged` is set. */
export interface LabelledPhoto {
  readonly path: string;
  readonly split: string;
  readonly source: string;
  readonly isVehicle: boolean;
  readonly isUndamaged: boolean;
  readonly damageTypes: readonly string[];
  readonly primaryType: string | undefined;
  readonly severity: number | undefined;
  readonly boxes: readonly Rectangle[];
}

const rowSchema = z.object({
  path: z.string().min(1),
  split: z.string(),
  source: z.string(),
  is_vehicle: z.enum(['0', '1']),
  damage_types: z.string(),
  primary_type: z.string(),
  severity: z.enum(['', '1', '2', '3']),
  boxes: z.string(),
  presumed_undamaged: z.string(),
});

const boxesSchema = z.array(z.tuple([z.string(), z.number(), z.number(), z.number(), z.number()]));

/** Reads every row, resolving photo paths against the manifest's directory. */
export function readManifest(manifestPath: string): LabelledPhoto[] {
  const rows = z.array(rowSchema).parse(parse(readFileSync(manifestPath), { columns: true }));
  return rows.map((row) => {
    const damageTypes = row.damage_types.split('|').filter((type) => type && type !== 'none');
    return {
      path: path.resolve(path.dirname(manifestPath), row.path),
      split: row.split,
      source: row.source,
      isVehicle: row.is_vehicle === '1',
      isUndamaged: row.damage_types === 'none' || row.presumed_undamaged === '1',
      damageTypes,
      primaryType: damageTypes.length > 0 ? row.primary_type : undefined,
      severity: row.severity ? Number(row.severity) : undefined,
      boxes: boxesSchema
        .parse(JSON.parse(row.boxes || '[]'))
        .map(([, x0, y0, x1, y1]) => ({ x0, y0, x1, y1 })),
    };
  });
}
