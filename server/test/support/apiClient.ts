/** Each method resolves to `{status, headers, body}`, with a JSON body parsed. */
export function createApiClient(app, accessToken = undefined) {
  async function sendRequest(method, url, payload) {
    const headers = accessToken ? {authorization: `Bearer ${accessToken}`} : {};
    const response = await app.inject({method, url, payload, headers});
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  return {
    get: url => sendRequest('GET', url),
    post: (url, payload) => sendRequest('POST', url, payload),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url, payload) => sendRequest('DELETE', url, payload),
  };
}
