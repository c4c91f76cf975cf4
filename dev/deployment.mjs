import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { publishBundle, publishCatalog, startApiServer } from './apiServer.mjs';
import { servePreviewBuild } from './preview/server.mjs';

/**
 * Starts a temporary real server, with `catalogDirectory` published if given,
 * and serves the preview build against it. `url` is the preview's address.
 */
export const startDeployment = async ({ buildDirectory, catalogDirectory }) => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'petalfall-data-'));
  const api = await startApiServer({ dataDirectory });
  const preview = await servePreviewBuild({ apiUrl: api.url, buildDirectory });
  const stop = async () => {
    await preview.stop();
    await api.stop();
    await rm(dataDirectory, { recursive: true });
  };
  if (catalogDirectory) {
    await publishCatalog(api.url, catalogDirectory).catch(async error => {
      await stop();
      throw error;
    });
  }
  return {
    url: preview.url,
    apiUrl: api.url,
    publishBundle: (...bundleAndMedia) =>
      publishBundle(api.url, ...bundleAndMedia),
    stopApi: api.stop,
    stop,
  };
};
