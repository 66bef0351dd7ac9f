import type { Schema } from '@nahar/shared/validation/yup';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { TokenClaims } from '../access-tokens';
import type { ServerContext } from '../context';

export interface AccessRequest {
  /** Undefined without a bearer token; null for an invalid or expired one. */
  claims: TokenClaims | null | undefined;
  params: Record<string, string>;
}

/** Decides who may call a route. `authorize` returns the caller or throws an `ApiError`. */
export interface AccessRule<Actor> {
  name: string;
  authorize(context: ServerContext, request: AccessRequest): Promise<Actor>;
}

type PathParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface RouteInput<Path extends string, Actor, Query, Body> {
  actor: Actor;
  params: Record<PathParamNames<Path>, string>;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<Path extends string = string, Actor = unknown, Query = unknown, Body = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. A parameter named `id` or `…Id` that is not a UUID gives `not_found`. */
  path: Path;
  summary: string;
  access: AccessRule<Actor>;
  query?: Schema<Query>;
  body?: Schema<Body>;
  /** The route takes one multipart field, `file`, through `readUpload`. */
  multipart?: boolean;
  /** Set to false to exempt the route from the requests-per-minute limit. */
  rateLimited?: boolean;
  /** Returns the response body. `undefined` is sent as `{}`. */
  handle(context: ServerContext, input: RouteInput<Path, Actor, Query, Body>): Promise<unknown>;
}

/** Infers the handler's input from the path, the access rule and the schemas. */
export function defineRoute<Path extends string, Actor, Query = undefined, Body = undefined>(
  route: Route<Path, Actor, Query, Body>,
): Route {
  return route as Route;
}

export const allowAnyone: AccessRule<null> = { name: 'public', authorize: async () => null };
