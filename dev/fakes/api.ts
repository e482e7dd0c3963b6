/** An in-memory stand-in for the API, as an axios adapter. It returns fixtures and statuses and has no rules. */
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorResponse } from '@/services/generated';

export interface ApiRequest {
  /** Method and path, such as `GET /parties/1`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

interface Reply {
  status: number;
  data: unknown;
}

type Handler = (request: ApiRequest) => Promise<Reply>;

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

function buildErrorReply(status: number, code: string, details: Partial<ErrorResponse> = {}): Reply {
  return { status, data: { code, message: code, params: {}, fields: {}, ...details } };
}

/** Routes are written as `GET /parties/{id}`. The latest registration of a route wins. */
export class FakeApi {
  readonly requests: ApiRequest[] = [];
  isReachable = true;
  private readonly handlers: { pattern: RegExp; handler: Handler }[] = [];

  /** Answers `route` with `data`, or with the result of calling it. */
  respond(route: string, data: object | ((request: ApiRequest) => unknown), status = 200): void {
    this.register(route, async (request) => ({
      status,
      data: typeof data === 'function' ? await data(request) : data,
    }));
  }

  reject(route: string, status: number, code: string, details?: Partial<ErrorResponse>): void {
    this.register(route, async () => buildErrorReply(status, code, details));
  }

  /** Receives requests to `route` and fails them with a timeout. */
  timeOut(route: string): void {
    this.register(route, () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)));
  }

  /** Leaves requests to `route` pending, for loading states. */
  hang(route: string): void {
    this.register(route, () => new Promise(() => {}));
  }

  getRequests(route: string): ApiRequest[] {
    return this.requests.filter((request) => compileRoute(route).test(request.route));
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const url = new URL(config.url ?? '', config.baseURL || undefined);
    const request: ApiRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const handler = this.handlers.find(({ pattern }) => pattern.test(request.route))?.handler;
    const reply = handler ? await handler(request) : buildErrorReply(404, 'not_found');
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) throw new AxiosError(request.route, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  private register(route: string, handler: Handler): void {
    this.handlers.unshift({ pattern: compileRoute(route), handler });
  }
}

function compileRoute(route: string): RegExp {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`);
}
