import axios, { AxiosError } from 'axios';
import { httpClient } from '../../src/api/httpClient';

/**
 * Answers every axios request with `respond({ path, body, authorization })`, which returns `[status, body]`,
 * or null for a network failure. Returns the list of requests received.
 */
export function mockHttp(respond) {
  const requests = [];

  async function adapter(config) {
    const request = {
      path: config.url.replace(/^.*\/api/, ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization'),
    };
    requests.push(request);
    const result = await respond(request);
    if (result === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [status, data] = result;
    const response = { status, data, config, headers: {}, statusText: '' };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  }

  axios.defaults.adapter = adapter;
  httpClient.defaults.adapter = adapter;
  return requests;
}
