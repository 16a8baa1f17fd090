import type {APIRequestContext} from '@playwright/test';

/** An HTTP client whose methods resolve to the response body, and reject on an error status. */
export function createJsonClient(
  request: APIRequestContext,
  baseUrl: string,
  accessToken?: string,
) {
  const headers = accessToken ? {authorization: `Bearer ${accessToken}`} : undefined;

  async function send<Body>(
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1],
  ): Promise<Body> {
    const response = await request.fetch(`${baseUrl}${path}`, {...options, headers});
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(`${options?.method} ${path} returned ${response.status()}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  return {
    get: <Body>(path: string) => send<Body>(path, {method: 'GET'}),
    post: <Body>(path: string, data?: object) => send<Body>(path, {method: 'POST', data}),
    patch: <Body>(path: string, data: object) => send<Body>(path, {method: 'PATCH', data}),
    delete: <Body>(path: string, data?: object) => send<Body>(path, {method: 'DELETE', data}),
    upload: <Body>(path: string, buffer: Buffer) =>
      send<Body>(path, {
        method: 'POST',
        multipart: {file: {name: 'photo.png', mimeType: 'image/png', buffer}},
      }),
  };
}
