import { MS_PER_SECOND } from '@fairpace/domain';

const REQUEST_TIMEOUT_MS = 30 * MS_PER_SECOND;

export class ApiResponseError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Calls the public API of a running server, as the user of `token` or anonymously. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.baseUrl, token);
  }

  async sendRequest<Result>(
    method: 'GET' | 'POST' | 'PUT',
    path: string,
    body?: object,
  ): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, this.baseUrl), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok)
      throw new ApiResponseError(
        response.status,
        `${method} ${path} returned ${response.status}: ${text}`,
      );
    // The caller names the type that the route declares.
    return JSON.parse(text || 'null') as Result;
  }
}
