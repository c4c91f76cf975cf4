import { createHash } from 'node:crypto';

export const FAKE_API_URL = 'http://api.test';

export const createManifest = bundle => ({
  version: bundle.version,
  publishedAt: bundle.publishedAt,
  checksum: createHash('sha256').update(JSON.stringify(bundle)).digest('hex'),
});

export const createFileResponse = (text, type) =>
  new Response(text, {
    headers: { 'Content-Type': type, 'Content-Length': text.length },
  });

/**
 * Answers `fetch`, which axios uses under Jest, from `api.routes`: "METHOD /path"
 * or "METHOD /first-segment" to `request => Response`. A request with no route,
 * or from an offline `device`, fails as a network error.
 */
export const installFakeApi = device => {
  const api = {
    requests: [],
    routes: {
      'GET /manifest': () => new Response(null, { status: 404 }),
      'GET /media': () => createFileResponse('media bytes', 'image/jpeg'),
    },
    publishBundle: bundle => {
      api.routes['GET /manifest'] = () => Response.json(createManifest(bundle));
      api.routes[`GET /bundle/${bundle.version}`] = () => Response.json(bundle);
    },
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async request => {
    const { pathname, search } = new URL(request.url);
    const handleRequest =
      api.routes[`${request.method} ${pathname}`] ??
      api.routes[`${request.method} /${pathname.split('/')[1]}`];
    if (!handleRequest || !device.network.isOnline) {
      throw new TypeError('fetch failed');
    }
    api.requests.push(`${request.method} ${pathname}${search}`);
    return handleRequest(request);
  });
  return api;
};
