import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { paths } from '@/data/generated/schema';

import { SERVER_TIME_HEADER } from '@/data/apiClient';

type Method = 'delete' | 'get' | 'patch' | 'post';

/** A method and a path of the OpenAPI document, such as `POST /shifts/{shift_id}/end`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path] extends Record<Name, object>
      ? `${Uppercase<Name>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> = Name extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;
type Json<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;
type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody: infer Message } ? Json<Message> : undefined;
type ResponseBody<Name extends Route> =
  Operation<Name> extends { responses: infer Responses }
    ? Json<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

export interface ReceivedRequest<Body = unknown> {
  accessToken: string | undefined;
  body: Body;
  method: string;
  params: Record<string, unknown>;
  path: string;
}

/**
 * A status is sent without handling the request. `hang` times out without handling it, `lostReply`
 * handles it and then times out, and `loginPage` is a Wi-Fi portal's 200.
 */
export type Fault =
  'hang' | 'loginPage' | 'lostReply' | { errorCode: string; status: number } | number;

function matchesRoute(route: string, { method, path }: ReceivedRequest): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** The API in memory. It keeps what it is sent and returns what it is given, with no business rules. */
export class FakeApiServer {
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  /** Decides each request's fault. Undefined handles it normally. */
  getFault: (request: ReceivedRequest) => Fault | undefined = () => undefined;
  /** The attempts that reached a handler, in order. */
  readonly handledRequests: ReceivedRequest[] = [];
  /** Every attempt, in order. */
  readonly requests: ReceivedRequest[] = [];

  private readonly handlers = new Map<string, (request: never) => unknown>();

  constructor() {
    this.setHandler('POST /pings', ({ body }) => ({
      rejected: [],
      storedCount: body.pings.length,
    }));
  }

  /** Without a handler, a write is kept and echoed, and a read is a 404. */
  setHandler<Name extends Route>(
    route: Name,
    handler: (request: ReceivedRequest<RequestBody<Name>>) => ResponseBody<Name>,
  ): void {
    this.handlers.set(route, handler);
  }

  /** Applies `fault` to every request, or only to `route`, until it is called with undefined. */
  setFault(fault: Fault | undefined, route?: Route): void {
    this.getFault = (request) => (!route || matchesRoute(route, request) ? fault : undefined);
  }

  /** The distinct bodies that `route` has handled, in order of arrival: a replay counts once. */
  getRecords<Name extends Route>(route: Name): RequestBody<Name>[] {
    const records = new Map<string, unknown>();
    for (const { body, path } of this.handledRequests.filter((request) =>
      matchesRoute(route, request),
    )) {
      const key = path + ((body as { id?: string } | undefined)?.id ?? JSON.stringify(body));
      records.set(key, records.get(key) ?? body);
    }
    return [...records.values()] as RequestBody<Name>[];
  }

  /** The distinct pings of all batches, in order of arrival. */
  getPings(): RequestBody<'POST /pings'>['pings'] {
    const pings = this.getRecords('POST /pings').flatMap((body) => body.pings);
    return [...new Map(pings.map((ping) => [ping.id, ping])).values()];
  }

  getRequests(route: Route): ReceivedRequest[] {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  readonly sendRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request: ReceivedRequest = {
      accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      method: (config.method ?? 'get').toUpperCase(),
      params: config.params ?? {},
      path: config.url ?? '',
    };
    this.requests.push(request);
    const fault = this.getFault(request);
    const headers = { [SERVER_TIME_HEADER]: String(Date.now() + this.clockOffsetMs) };
    const response = { config, headers, statusText: '' };

    if (fault === 'hang' || fault === 'lostReply') {
      if (fault === 'lostReply') {
        this.handleRequest(request);
      }
      return waitForTimeout(config);
    }
    if (fault === 'loginPage') {
      return { ...response, data: '<html>Accept the terms</html>', headers: {}, status: 200 };
    }
    if (fault) {
      const { errorCode, status } =
        typeof fault === 'number' ? { errorCode: 'fault', status: fault } : fault;
      return { ...response, data: { errorCode, message: 'Fault set by a test' }, status };
    }
    return { ...response, ...this.handleRequest(request) };
  };

  private handleRequest(request: ReceivedRequest): { data: unknown; status: number } {
    const handler = [...this.handlers].find(([route]) => matchesRoute(route, request))?.[1];
    if (!handler && request.method === 'GET') {
      return { data: { errorCode: 'not_found', message: request.path }, status: 404 };
    }
    this.handledRequests.push(request);
    return { data: handler ? handler(request as never) : request.body, status: 200 };
  }
}

function waitForTimeout({ signal, timeout }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new Error('canceled')));
    if (timeout) {
      setTimeout(() => reject(new Error(`timeout of ${timeout}ms exceeded`)), timeout);
    }
  });
}
