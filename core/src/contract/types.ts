import type { InferType, Schema } from 'yup';
import type { Reply } from './route';
import type { ROUTES } from './routes';

type Routes = typeof ROUTES;

/** A route's name, such as `'GET /todos/:id'`. */
export type Endpoint = keyof Routes;

/** The routes whose declaration fits this one. */
export type EndpointWith<Spec> = {
  [Name in Endpoint]: Routes[Name] extends Spec ? Name : never;
}[Endpoint];

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends Endpoint> = Record<ParamNames<Name>, string>;

type Validated<Spec, Part extends string> =
  Spec extends Record<Part, infer Rules extends Schema> ? InferType<Rules> : undefined;

export type QueryOf<Name extends Endpoint> = Validated<Routes[Name], 'query'>;

export type BodyOf<Name extends Endpoint> = Validated<Routes[Name], 'body'>;

type Carried<Declared> = Declared extends Reply<infer Body> ? Body : never;

export type ReplyOf<Name extends Endpoint> = Carried<Routes[Name]['reply']>;

/** What `scripts/replySchemas.ts` turns into JSON Schema. */
export type JsonReplies = {
  [Name in EndpointWith<{ reply: { format: 'json' } }>]: ReplyOf<Name>;
};
