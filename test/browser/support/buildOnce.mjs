import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../../dev/preview/server.mjs';

/** Playwright's global setup: builds the preview for all workers. */
export default async function buildOnce() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'petalfall-build-'));
  await buildPreview(buildDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
