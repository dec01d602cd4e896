/** Serves contracts with Hono: guards, validation, a body limit, JSON refusals and OpenAPI. */
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';

import { refusalSchema, type Contract, type Received, type Reply } from './contract';
import { asRefusal, Refusal, unauthorized } from './refusal';

interface ApiOptions {
  title: string;
  version: string;
  maxBodyBytes: number;
  /** Hears of each error that is answered with 500. */
  onFault(error: Error, http: Context): void;
  onRefusal?(refusal: Refusal, http: Context): void;
}

type Awaitable<T> = T | Promise<T>;

/** Adds routes whose handlers all get the same kind of `caller`. */
export type Routes<Caller> = <C extends Contract>(
  contract: C,
  handler: (
    request: Received<C> & { caller: Caller; http: Context }
  ) => Awaitable<Reply<C> | Response>
) => void;

type Env = { Variables: { caller: unknown } };
type Validated = { out: Record<'param' | 'query' | 'json', object> };

/** A phone would keep a reply on disk beside its token, and might reuse it. */
const UNCACHED = { 'Cache-Control': 'no-store' };

const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });

function describe(contract: Contract): RouteConfig {
  const { method, path, summary, params, query, body, reply, refusals } = contract;
  const refused = Object.entries({ ...refusals, default: 'Any other refusal.' }).map(
    ([status, description]) => [status, { description, ...json(refusalSchema) }] as const
  );
  return {
    method,
    path,
    summary,
    request: { params, query, body: body && { required: true, ...json(body) } },
    responses: {
      [reply ? 200 : 204]: { description: 'Done.', ...(reply && json(reply)) },
      ...Object.fromEntries(refused),
    },
  };
}

function badRequest({ issues }: z.ZodError, part: string) {
  const causes = issues.slice(0, 5).map(({ path, message }) => {
    return `${path.join('.') || part}: ${message}`;
  });
  return new Refusal(400, 'bad-request', causes.join('; '));
}

export const bearerToken = (http: Context) =>
  /^Bearer +(\S+)$/i.exec(http.req.header('authorization') ?? '')?.[1];

export function limitBody(maxBytes: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new Refusal(413, 'too-large', `The body is over the limit of ${maxBytes} bytes.`);
    },
  });
  // Hono has answered for a handler's errors by now, so any other came from reading the body.
  return (http, next) =>
    limit(http, next).catch((error: unknown) => {
      throw error instanceof Refusal
        ? error
        : new Refusal(400, 'bad-request', 'The body broke off.');
    });
}

export function createApi({ title, version, maxBodyBytes, onFault, onRefusal }: ApiOptions) {
  const app = new OpenAPIHono<Env>({
    defaultHook(result) {
      if (!result.success) throw badRequest(result.error, result.target);
    },
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title, version } });
  app.notFound((http) => http.json({ code: 'not-found', message: 'There is no such route.' }, 404));
  app.onError((error, http) => {
    const refusal = asRefusal(error);
    if (refusal) onRefusal?.(refusal, http);
    else onFault(error, http);
    const { code, message, status, headers } =
      refusal ?? new Refusal(500, 'server-error', 'The server failed. Try again later.');
    return http.json({ code, message }, status, headers);
  });

  /** `identify` runs first, so that a stranger's body is never read. */
  function routes<Caller>(
    identify: (http: Context) => Awaitable<Caller>,
    security: RouteConfig['security']
  ): Routes<Caller> {
    const guard: MiddlewareHandler<Env> = async (http, next) => {
      http.set('caller', await identify(http));
      await next();
    };
    return (contract, handler) => {
      // Hono is much quicker on a route with no middleware, which is one with nothing to validate.
      const hasInput = contract.params ?? contract.query ?? contract.body;
      const middleware = [
        ...(hasInput ? [guard] : []),
        ...(contract.body ? [limitBody(maxBodyBytes)] : []),
      ];
      async function answer(http: Context<Env, string, Validated>) {
        const request = {
          params: http.req.valid('param'),
          query: http.req.valid('query'),
          body: http.req.valid('json'),
          caller: hasInput ? http.get('caller') : await identify(http),
          http,
        };
        try {
          // The route was built from this contract, so its parts have the contract's types.
          const reply: unknown = await handler(request as never);
          // A busy route may answer with a reply that it has serialised beforehand.
          if (reply instanceof Response) return reply;
          return contract.reply ? http.json(reply, 200, UNCACHED) : http.body(null, 204);
        } catch (error) {
          // A caller who was deleted in mid-request gets the 401 that their next one would.
          if (!(error instanceof Refusal)) await identify(http);
          throw error;
        }
      }
      app.openapi({ ...describe(contract), security, middleware }, answer as never);
    };
  }

  return {
    app,
    open: routes(() => null, []),
    /** Routes that answer 401 unless `find` knows the bearer token. */
    guarded: <Caller>(find: (token: string) => Awaitable<Caller | null | undefined>) =>
      routes<Caller>(
        async (http) => {
          const token = bearerToken(http);
          const caller = token === undefined ? null : await find(token);
          if (!caller) throw unauthorized();
          return caller;
        },
        [{ bearer: [] }]
      ),
  };
}

export type Api = ReturnType<typeof createApi>;
