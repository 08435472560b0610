import { Hono, type HonoRequest } from 'hono';
import { Database } from './database';
import { FaultList } from './faults';
import { loadHandlers } from './load-handlers';
import type { Call, Handler, Operation, ResponseBody } from './operation';
import { createProblemResponse, ProblemError } from './problem';

type AnyCall = Call<Operation>;
type AnyHandler = (call: AnyCall, database: Database) => unknown;

async function readCall(operation: Operation, request: HonoRequest): Promise<AnyCall> {
  const contentType = request.header('Content-Type') ?? '';
  let body: unknown;
  if (contentType.startsWith('application/json')) {
    body = await request.json();
  } else if (contentType.startsWith('multipart/form-data')) {
    body = await request.formData();
  }
  const query = new URL(request.url).searchParams;
  const params: unknown = request.param();
  return { operation, params, query, headers: request.raw.headers, body } as AnyCall;
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/** The API's operations on in-memory data, with faults and responses that the caller can set. */
export class FakeApi {
  readonly router = new Hono();
  readonly database = new Database();
  readonly faults = new FaultList();
  private readonly handlers = new Map(Object.entries(loadHandlers()) as [Operation, AnyHandler][]);
  private readonly pauses = new Map<Operation, Promise<void>>();
  private readonly calls: AnyCall[] = [];

  constructor() {
    for (const operation of this.listOperations()) {
      const [method = '', path = ''] = operation.split(' ');
      this.router.on(method, path.replaceAll(/\{(\w+)\}/g, ':$1'), async ({ req }) =>
        this.handleCall(await readCall(operation, req)),
      );
    }
    this.router.notFound(({ req }) =>
      createProblemResponse({
        status: 404,
        code: 'not_found',
        detail: `${req.method} ${req.path} has no handler in dev/fake-api/resources`,
      }),
    );
  }

  /** Lists the operations that a file of resources/ implements. */
  listOperations(): Operation[] {
    return [...this.handlers.keys()];
  }

  /** Replaces the handler of one of `listOperations()`. */
  setHandler<Name extends Operation>(operation: Name, handler: Handler<Name>): void {
    if (!this.handlers.has(operation)) {
      throw new Error(`operation "${operation}" has no handler in dev/fake-api/resources`);
    }
    this.handlers.set(operation, handler as AnyHandler);
  }

  /** Answers every later call of `operation` with `body`. */
  setResponse<Name extends Operation>(operation: Name, body: ResponseBody<Name>): void {
    this.setHandler(operation, () => body);
  }

  /** Delays the responses of `operation` until the returned function is called. */
  pauseOperation(operation: Operation): () => void {
    let resumeOperation = (): void => {};
    this.pauses.set(operation, new Promise((resolve) => (resumeOperation = resolve)));
    return resumeOperation;
  }

  /** Lists the calls of `operation` in order of arrival, failed and pending ones included. */
  listCalls<Name extends Operation>(operation: Name): Call<Name>[] {
    return this.calls.filter((call) => call.operation === operation) as Call<Name>[];
  }

  private async handleCall(call: AnyCall): Promise<Response> {
    this.calls.push(call);
    const fault = this.faults.consume(call.operation);
    if (fault === 'timeout') {
      return new Promise(() => {});
    }
    await this.pauses.get(call.operation);
    if (fault) {
      return createProblemResponse(fault);
    }
    try {
      return createResponse(await this.handlers.get(call.operation)?.(call, this.database));
    } catch (error) {
      if (error instanceof ProblemError) {
        return createProblemResponse(error.problem);
      }
      throw error;
    }
  }
}
