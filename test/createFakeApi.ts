import type {Upload} from '../src/services/sendUpload';

export const API_BASE_URL = 'https://api.test';

export interface RecordedRequest {
  /** The matched key, such as `POST /parcels/:id/eta`. */
  route: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | null;
}

/** A JSON body, a `Response`, or a function of the request that returns or resolves to either. */
export type Responder = object | null | ((request: RecordedRequest) => unknown);
export type Responses = Record<string, Responder>;

export function respondWithError(status: number, code: string, details: object = {}) {
  return () => new Response(JSON.stringify({code, message: code, ...details}), {status});
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

function matchRoute(route: string, requestLine: string): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(requestLine);
}

async function readBody(request: Request): Promise<unknown> {
  const isJson = request.headers.get('content-type')?.startsWith('application/json');
  return isJson ? request.json() : undefined;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted'))),
  );
}

/** A `fetch` that answers from `responses`, keyed like `GET /parcels/:id`. Others get a 404. */
export function createFakeApi(initialResponses: Responses) {
  const responses = {...initialResponses};
  const requests: RecordedRequest[] = [];
  const uploads: Upload[] = [];

  const fetchFn: typeof fetch = async input => {
    const request = input as Request;
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    const route =
      [requestLine, ...Object.keys(responses)].find(
        key => key in responses && matchRoute(key, requestLine),
      ) ?? requestLine;
    const recordedRequest = {
      route,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
      authorization: request.headers.get('authorization'),
    };
    requests.push(recordedRequest);

    const responder = route in responses ? responses[route] : respondWithError(404, 'not_found');
    const result = await Promise.race([
      typeof responder === 'function' ? responder(recordedRequest) : responder,
      rejectOnAbort(request.signal),
    ]);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };

  function uploadFn(request: Request, upload: Upload) {
    uploads.push(upload);
    return fetchFn(request);
  }

  return {
    fetchFn,
    uploadFn,
    reportUploadProgress: (fraction: number) => uploads.at(-1)?.onProgress(fraction),
    getRequests: (route: string) => requests.filter(request => request.route === route),
    setResponse(route: string, responder: Responder) {
      responses[route] = responder;
    },
  };
}
