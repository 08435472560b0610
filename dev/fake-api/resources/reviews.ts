import { randomUUID } from 'node:crypto';
import type { Handlers } from '../operation';
import { requireRow } from '../problem';
import { createCaseTable } from './cases';

export const handlers: Handlers = {
  'GET /repairers/{repairerId}/reviews': ({ params }, database) => ({
    items: [...database.getTable(createCaseTable).values()]
      .filter(({ submission }) => submission.quote.repairer.id === params.repairerId)
      .flatMap(({ review }) => review ?? []),
  }),

  'POST /bookings/{bookingId}/review': ({ params, body }, database) => {
    const cases = [...database.getTable(createCaseTable).values()];
    const repairCase = requireRow(cases.find(({ booking }) => booking?.id === params.bookingId));
    repairCase.actions = [];
    repairCase.review = {
      id: randomUUID(),
      stars: body.stars,
      text: body.text ?? '',
      authorName: 'Camille M.',
      createdAt: new Date().toISOString(),
    };
    return Response.json(repairCase.review, { status: 201 });
  },
};
