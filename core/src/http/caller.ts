/** Calls a contract over axios, and checks the reply against it. */
import type { AxiosInstance, AxiosResponse } from 'axios';

import { fail, ok, type Result } from '../result';
import { refusalSchema, type Contract, type Reply, type Sent } from './contract';

export interface CallFailure {
  /** `unreachable`, `unexpected-reply`, or the code of the server's refusal, as `unauthorized`. */
  code: string;
  message: string;
  /** `null` when nothing answered. */
  status: number | null;
}

interface CallOptions {
  token?: string;
  signal?: AbortSignal;
}

export type Caller = <C extends Contract>(
  contract: C,
  request: Sent<C> & CallOptions
) => Promise<Result<Reply<C>, CallFailure>>;

interface AnyRequest extends CallOptions {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function read(contract: Contract, { status, data }: AxiosResponse<unknown>) {
  if (status === (contract.reply ? 200 : 204)) {
    const reply = contract.reply?.safeParse(data);
    if (!reply || reply.success) return ok(reply?.data);
  }
  // Not the status alone: a 401 from a proxy or a hotel's portal says nothing about the token.
  const refusal = status >= 400 ? refusalSchema.safeParse(data).data : undefined;
  return fail({ code: 'unexpected-reply', message: `HTTP ${status}`, ...refusal, status });
}

/** `http` brings the base URL and the timeout. A call never throws. */
export function createCaller(http: AxiosInstance): Caller {
  async function call(contract: Contract, { params, query, body, token, signal }: AnyRequest) {
    try {
      const response = await http.request<unknown>({
        method: contract.method,
        url: contract.path.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(params?.[name] ?? '')
        ),
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal,
        validateStatus: null,
      });
      return read(contract, response);
    } catch (error) {
      return fail({ code: 'unreachable', message: String(error), status: null });
    }
  }
  return call as Caller;
}
