export interface RequestOptions {
  token?: string;
  /** Sent as JSON, unless it is form data. */
  body?: object;
  headers?: Record<string, string>;
}

export async function sendRequest(method: string, url: string, options: RequestOptions = {}) {
  const {token, body, headers} = options;
  const isForm = body instanceof FormData || body instanceof URLSearchParams;
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body && !isForm && {'content-type': 'application/json'}),
      ...headers,
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
  };
}

export function createUploadForm(jpeg: Buffer): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(jpeg)], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}
