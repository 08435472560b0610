import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { requireRow } from '../problem';

export const createMediaTable: TableFactory<Blob> = () => new Map();

export function createPhoto(key: string): Schemas['Photo'] {
  return { key, url: `/media/${key}`, width: 1600, height: 1200 };
}

export const handlers: Handlers = {
  'POST /media': ({ body }, database) => {
    const key = randomUUID();
    database.getTable(createMediaTable).set(key, body.get('file') as Blob);
    return Response.json(createPhoto(key), { status: 201 });
  },
  'GET /media/{key}': ({ params }, database) =>
    new Response(requireRow(database.getTable(createMediaTable).get(params.key))),
};
