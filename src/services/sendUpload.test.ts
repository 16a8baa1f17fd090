import {sendUpload} from './sendUpload';

function startUpload(signal?) {
  const xhr = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
  };
  globalThis.XMLHttpRequest = jest.fn(() => xhr);
  const upload = {body: new FormData(), onProgress: jest.fn()};
  const headers = {authorization: 'Bearer access-1'};
  const request = new Request('https://api.test/media', {method: 'POST', headers, signal});
  return {xhr, upload, response: sendUpload(request, upload)};
}

test("sends the body with the request's method, URL and headers", () => {
  const {xhr, upload} = startUpload();

  expect(xhr.open).toHaveBeenCalledWith('POST', 'https://api.test/media');
  expect(xhr.setRequestHeader.mock.calls).toEqual([['authorization', 'Bearer access-1']]);
  expect(xhr.send).toHaveBeenCalledWith(upload.body);
});

test('reports the fraction sent, unless the total is unknown', () => {
  const {xhr, upload} = startUpload();

  xhr.upload.onprogress({loaded: 50, total: -1});
  xhr.upload.onprogress({loaded: 50, total: 200});

  expect(upload.onProgress.mock.calls).toEqual([[0.25]]);
});

test("resolves to the server's status and body", async () => {
  const {xhr, response} = startUpload();

  Object.assign(xhr, {status: 413, responseText: '{"code":"media_too_large"}'}).onload();

  expect((await response).status).toBe(413);
  expect(await (await response).json()).toEqual({code: 'media_too_large'});
});

test.each(['onerror', 'ontimeout'])('rejects after %s', async handlerName => {
  const {xhr, response} = startUpload();

  xhr[handlerName]();

  await expect(response).rejects.toThrow('Network request failed');
});

test('stops the transfer when the signal aborts', async () => {
  const controller = new AbortController();
  const {xhr, response} = startUpload(controller.signal);

  controller.abort();

  await expect(response).rejects.toThrow('The upload was aborted');
  expect(xhr.abort).toHaveBeenCalledTimes(1);
});

test('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const {xhr, response} = startUpload(controller.signal);

  await expect(response).rejects.toThrow('The upload was aborted');
  expect(xhr.send).not.toHaveBeenCalled();
});
