import { STATUS_CODES } from 'node:http';
import type { Schemas } from '../../src/core/api/types';

export type ProblemInput = Omit<Schemas['Problem'], 'title'>;

export class ProblemError extends Error {
  readonly problem: ProblemInput;

  constructor(problem: ProblemInput) {
    super(`status ${problem.status}, code ${problem.code}`);
    this.problem = problem;
  }
}

export function createProblemResponse(problem: ProblemInput): Response {
  const body: Schemas['Problem'] = { title: STATUS_CODES[problem.status] ?? '', ...problem };
  return Response.json(body, {
    status: problem.status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}

/** Returns `row`, and answers 404 when it is undefined. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new ProblemError({ status: 404, code: 'not_found' });
  }
  return row;
}
