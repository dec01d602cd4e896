/** One route of an API, declared once for its server, its callers and its OpenAPI document. */
import { z } from 'zod';

export interface Contract {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Each of `params` is written `{name}`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route without one answers 204. */
  reply?: z.ZodType;
  /** The route's own refusals, by status, for the document. */
  refusals?: Record<number, string>;
}

type Part = 'params' | 'query' | 'body';

/** What a caller hands over. */
export type Sent<C extends Contract> = { [P in Part & keyof C]: z.input<C[P]> };
/** The same, as a handler gets it. */
export type Received<C extends Contract> = { [P in Part & keyof C]: z.output<C[P]> };
export type Reply<C extends Contract> = C extends { reply: z.ZodType }
  ? z.output<C['reply']>
  : void;

/** The body of every refusal: `code` is for programs and `message` for developers. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });
