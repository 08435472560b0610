import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { createCaseTable } from './cases';

/** Oldest first. */
export const createMessageTable: TableFactory<Schemas['Message']> = () => new Map();

export const handlers: Handlers = {
  'GET /submissions/{submissionId}/messages': ({ params }, database) => ({
    items: [...database.getTable(createMessageTable).values()]
      .filter(({ submissionId }) => submissionId === params.submissionId)
      .reverse(),
  }),

  'POST /messages': ({ body }, database) => {
    const sentAt = new Date().toISOString();
    const message = { ...body, id: randomUUID(), isOwn: true, read: false, sentAt };
    database.getTable(createMessageTable).set(message.id, message);
    return Response.json(message, { status: 201 });
  },

  'POST /submissions/{submissionId}/messages/read': ({ params }, database) => {
    for (const message of database.getTable(createMessageTable).values()) {
      message.read ||= !message.isOwn && message.submissionId === params.submissionId;
    }
    for (const { submission } of database.getTable(createCaseTable).values()) {
      if (submission.id === params.submissionId) {
        submission.unreadMessageCount = 0;
      }
    }
    return undefined;
  },
};
