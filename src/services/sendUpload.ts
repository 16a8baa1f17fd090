export interface Upload {
  body: FormData;
  /** Receives the share of `body` that is sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Sends `request` as `fetch` would, but over XMLHttpRequest, since `fetch` reports no progress. */
export function sendUpload(request: Request, {body, onProgress}: Upload): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    function abortUpload() {
      xhr.abort();
      reject(new Error('The upload was aborted'));
    }
    if (request.signal?.aborted) return abortUpload();

    request.signal?.addEventListener('abort', abortUpload);
    xhr.upload.onprogress = ({loaded, total}) => total > 0 && onProgress(loaded / total);
    xhr.onload = () => resolve(new Response(xhr.responseText, {status: xhr.status}));
    // The phone's network stack can time out before `request.signal` does.
    xhr.onerror = xhr.ontimeout = () => reject(new TypeError('Network request failed'));
    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
    xhr.send(body);
  });
}
