import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { createCaseTable } from './cases';
import { createPhoto } from './media';

/** Oldest first. */
export const createMessageTable: TableFactory<Schemas['Message']> = () => new Map();

export const handlers: Handlers = {
  'GET /submissions/{submissionId}/messages': ({ params }, database) => ({
    items: [...database.getTable(createMessageTable).values()]
      .filter(({ submissionId }) => submissionId === params.submissionId)
      .reverse(),
  }),

  'POST /messages': ({ body: { submissionId, text = '', photoKeys = [] } }, database) => {
    const message = {
      id: randomUUID(),
      submissionId,
      text,
      photos: photoKeys.map(createPhoto),
      isOwn: true,
      read: false,
      sentAt: new Date().toISOString(),
    };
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
