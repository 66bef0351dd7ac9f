import { io } from 'socket.io-client';

/**
 * An HTTP and Socket.IO client for one user, or for a guest without `accessToken`.
 * `request` returns `{ status, body, headers, code }`. The verb methods return the body and throw on an error.
 */
export function createApiClient(serverUrl, accessToken = undefined) {
  async function request(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + (path.startsWith('/api/') ? path : `/api${path}`), {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      body: responseBody,
      code: responseBody.error?.code,
    };
  }

  function createVerbMethod(method) {
    return async (path, body = undefined, headers = {}) => {
      const response = await request(method, path, body, headers);
      if (response.status !== 200)
        throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
      return response.body;
    };
  }

  /** Opens a socket. `getEvents(name)` returns the payloads received so far. */
  async function connectSocket() {
    const socket = io(serverUrl, {
      transports: ['websocket'],
      auth: { token: accessToken },
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    return Object.assign(socket, {
      getEvents: (eventName) => events.filter(({ name }) => name === eventName).map(({ payload }) => payload),
    });
  }

  return {
    request,
    connectSocket,
    get: createVerbMethod('GET'),
    post: createVerbMethod('POST'),
    put: createVerbMethod('PUT'),
    patch: createVerbMethod('PATCH'),
    delete: createVerbMethod('DELETE'),
  };
}

export function createFileForm(content, fileName = 'file') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}
