import { mapValues } from 'es-toolkit';
import { HttpResponse, type JsonBodyType } from 'msw';

import type { ErrorCode, ErrorResponse } from '@/api/generated';

export const MOCK_API_URL = 'http://127.0.0.1:9';

/** The shape of a generated `...Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
}

interface MockRequest<Data extends OperationData> {
  body: Data['body'];
  path: Record<keyof Data['path'], string>;
  query: URLSearchParams;
}

export interface MockHandler {
  method: string;
  url: string;
  /** Undefined when the request is for another operation. */
  handleRequest: (request: Request, requestUrl: URL) => Promise<Response> | undefined;
}

/** A handler whose URL, request and response are checked against an operation's generated types. */
export function createHandler<Data extends OperationData, ResponseBody extends JsonBodyType | void>(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  url: Data['url'],
  respond: (request: MockRequest<Data>) => ResponseBody | Response,
): MockHandler {
  const pathPattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);

  async function createResponse(
    request: Request,
    parameters: Omit<MockRequest<Data>, 'body'>,
  ): Promise<Response> {
    const isJson = request.headers.get('content-type')?.includes('json');
    const body: unknown = isJson ? await request.json() : undefined;
    const result = respond({ body, ...parameters });
    if (result instanceof Response) return result;
    return result === undefined
      ? new HttpResponse(null, { status: 204 })
      : HttpResponse.json(result);
  }

  return {
    method,
    url,
    handleRequest(request, { pathname, searchParams }) {
      const match = request.method === method.toUpperCase() && pathPattern.exec(pathname);
      if (!match) return undefined;
      const path = mapValues(match.groups ?? {}, decodeURIComponent) as MockRequest<Data>['path'];
      return createResponse(request, { path, query: searchParams });
    },
  };
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  params: ErrorResponse['params'] = {},
): Response {
  return HttpResponse.json<ErrorResponse>({ code, message: code, params }, { status });
}

export function findRecord<StoredRecord extends { id: string }>(
  records: StoredRecord[],
  id: string,
): StoredRecord {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Error(`The mock server has no record with id ${id}`);
  return record;
}
