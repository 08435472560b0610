import type { paths } from '../../src/core/api/schema.gen';
import type { Database } from './database';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Each operation of the contract under its method and path, such as `POST /requests`. */
type Contract = {
  [
    Entry in {
      [Path in keyof paths]: {
        [Verb in Method]: paths[Path][Verb] extends undefined
          ? never
          : { name: `${Uppercase<Verb>} ${Path}`; definition: paths[Path][Verb] };
      }[Method];
    }[keyof paths] as Entry['name']
  ]: Entry['definition'];
};

export type Operation = keyof Contract;

type RequestBody<Name extends Operation> = Contract[Name] extends {
  requestBody: { content: infer Content };
}
  ? Content extends { 'application/json': infer Body }
    ? Body
    : FormData
  : Contract[Name] extends { requestBody?: never }
    ? undefined
    : Contract[Name] extends { requestBody?: { content: { 'application/json': infer Body } } }
      ? Body | undefined
      : never;

type PathParams<Name extends Operation> = Contract[Name] extends {
  parameters: { path: infer Params };
}
  ? Params
  : Record<string, never>;

type JsonContent<Result> = Result extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

/** The JSON body of the operation's success, or undefined when it has none. */
export type ResponseBody<Name extends Operation> = Contract[Name] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

export interface Call<Name extends Operation> {
  readonly operation: Name;
  readonly params: PathParams<Name>;
  readonly query: URLSearchParams;
  readonly headers: Headers;
  readonly body: RequestBody<Name>;
}

/**
 * Returns a body for a 200, undefined for a 204, or a `Response` for anything else. It throws a
 * `ProblemError` to answer with a problem document.
 */
export type Handler<Name extends Operation> = (
  call: Call<Name>,
  database: Database,
) => ResponseBody<Name> | Response | Promise<ResponseBody<Name> | Response>;

export type Handlers = { readonly [Name in Operation]?: Handler<Name> };
