import { createManifest } from './api';

export const FAKE_PASSPHRASE = 'test-passphrase';

export const createErrorResponse = (status, code, fields) =>
  Response.json({ code, message: code, ...fields }, { status });

const getLastSegment = request => new URL(request.url).pathname.split('/')[2];

/**
 * Adds the editor's routes to the fake `api`, which has published `bundle`.
 * `server.publishBundle` is a colleague's publish.
 */
export const installEditorRoutes = (api, bundle) => {
  const server = {
    bundles: [bundle],
    drafts: new Map(),
    mediaKeys: new Set(),
    token: 'first-token',
    getLatestBundle: () => server.bundles[server.bundles.length - 1],
    publishBundle: content => {
      const version = server.bundles.length + 1;
      const publishedAt = `2026-04-0${version}T12:00:00Z`;
      server.bundles.push({ ...content, version, publishedAt });
      api.publishBundle(server.getLatestBundle());
      return createManifest(server.getLatestBundle());
    },
  };
  api.publishBundle(bundle);

  api.routes['POST /sessions'] = request =>
    request.headers.get('X-Editor-Passphrase') === FAKE_PASSPHRASE
      ? Response.json({ token: server.token }, { status: 201 })
      : createErrorResponse(401, 'wrong_passphrase');

  const editorRoutes = {
    'POST /media/missing': async request => {
      const { keys } = await request.json();
      return { keys: keys.filter(key => !server.mediaKeys.has(key)) };
    },
    'PUT /media': request => {
      server.mediaKeys.add(getLastSegment(request));
      return {};
    },
    'POST /publish': async request => {
      const content = JSON.parse((await request.formData()).get('bundle'));
      return content.version === server.bundles.length + 1
        ? server.publishBundle(content)
        : createErrorResponse(409, 'version_conflict');
    },
    'GET /versions': () =>
      server.bundles
        .map(item => ({
          ...createManifest(item),
          releaseNotes: item.releaseNotes,
        }))
        .reverse(),
    'GET /drafts': request =>
      server.drafts.get(getLastSegment(request)) ?? [...server.drafts.values()],
    'PUT /drafts': async request => {
      const id = getLastSegment(request);
      const { baseRevision, ...draft } = await request.json();
      if (baseRevision !== (server.drafts.get(id)?.revision ?? 0)) {
        return createErrorResponse(409, 'draft_conflict');
      }
      const savedAt = '2026-04-01T12:00:00Z';
      const revision = baseRevision + 1;
      server.drafts.set(id, { ...draft, id, revision, savedAt });
      return server.drafts.get(id);
    },
    'DELETE /drafts': request => server.drafts.delete(getLastSegment(request)),
  };

  for (const [route, handleRequest] of Object.entries(editorRoutes)) {
    api.routes[route] = async request => {
      if (request.headers.get('Authorization') !== `Bearer ${server.token}`) {
        return createErrorResponse(401, 'invalid_token');
      }
      const reply = await handleRequest(request);
      return reply instanceof Response ? reply : Response.json(reply);
    };
  }
  return server;
};

/** Lets the next request to `route` take effect, and then drops its reply. */
export const dropNextReply = (api, route) => {
  const handleRequest = api.routes[route];
  api.routes[route] = async request => {
    api.routes[route] = handleRequest;
    await handleRequest(request);
    throw new TypeError('fetch failed');
  };
};
