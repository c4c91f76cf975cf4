import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from './paths.mjs';
import { getPythonPath, runServerCommand } from './venv.mjs';

export const DEV_PASSPHRASE = 'peach-blossom';

let passphraseHash;

/**
 * Starts the real server on `host` with its data in `dataDirectory`, and
 * resolves with `{ url, exit, stop }` once it answers. Port 0 picks a free one.
 */
export const startApiServer = async ({
  dataDirectory,
  host = '127.0.0.1',
  port = 0,
  onLog,
}) => {
  await mkdir(dataDirectory, { recursive: true });
  passphraseHash ??= runServerCommand('hash-passphrase', DEV_PASSPHRASE).trim();
  const child = spawn(
    getPythonPath(),
    ['-m', 'petalfall', 'serve', '--host', host, '--port', String(port)],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        PETALFALL_DATABASE_URL: `sqlite:///${dataDirectory}/petalfall.db`,
        PETALFALL_MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
        PETALFALL_PASSPHRASE_HASH: passphraseHash,
        PETALFALL_TOKEN_SECRET: randomBytes(32).toString('hex'),
      },
    },
  );
  const logLines = [];
  createInterface(child.stderr).on('line', line => {
    logLines.push(line);
    onLog?.(line);
  });
  const exit = once(child, 'close');
  const [url] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(() => []),
  ]);
  if (!url) {
    throw new Error(`The server did not start:\n${logLines.join('\n')}`);
  }
  await fetch(`${url}/health`);
  const stop = async () => {
    child.kill();
    await exit;
  };
  return { url, exit, stop };
};

export const readCatalogBundle = async catalogDirectory =>
  JSON.parse(
    await readFile(path.join(catalogDirectory, 'bundle.json'), 'utf8'),
  );

/** Returns the published version, which is 0 on an empty server. */
export const fetchPublishedVersion = async url => {
  const response = await fetch(`${url}/manifest`);
  return response.ok ? (await response.json()).version : 0;
};

/** Publishes `bundle` as the next version, with every file in `mediaDirectory`. */
export const publishBundle = async (url, bundle, mediaDirectory) => {
  const version = (await fetchPublishedVersion(url)) + 1;
  const form = new FormData();
  const bundleBlob = new Blob([JSON.stringify({ ...bundle, version })]);
  form.append('bundle', bundleBlob, 'bundle.json');
  if (mediaDirectory && existsSync(mediaDirectory)) {
    for (const key of await readdir(mediaDirectory)) {
      form.append(
        'media',
        await openAsBlob(path.join(mediaDirectory, key)),
        key,
      );
    }
  }
  const response = await fetch(`${url}/publish`, {
    method: 'POST',
    headers: { 'X-Editor-Passphrase': DEV_PASSPHRASE },
    body: form,
  });
  if (!response.ok) {
    throw new Error(
      `Publishing failed with status ${
        response.status
      }: ${await response.text()}`,
    );
  }
  return response.json();
};

/** Publishes the `bundle.json` and `media/` in `catalogDirectory`. */
export const publishCatalog = async (url, catalogDirectory) =>
  publishBundle(
    url,
    await readCatalogBundle(catalogDirectory),
    path.join(catalogDirectory, 'media'),
  );
