// npm run dev: starts the server, Metro and the browser preview on loopback.
// --host ADDRESS moves the server and Metro to the local network, for an iPhone.
import { spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  DEV_PASSPHRASE,
  fetchPublishedVersion,
  publishCatalog,
  readCatalogBundle,
  startApiServer,
} from './apiServer.mjs';
import { ROOT_DIRECTORY, SAMPLE_CATALOG_DIRECTORY } from './paths.mjs';
import { startPreviewDevServer } from './preview/server.mjs';

const { values: options } = parseArgs({
  options: {
    empty: { type: 'boolean' },
    catalog: { type: 'string', default: SAMPLE_CATALOG_DIRECTORY },
    host: { type: 'string', default: '127.0.0.1' },
    'api-port': { type: 'string', default: '8000' },
    'metro-port': { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '5173' },
  },
});

const cleanupSteps = [];

// Each catalog keeps its own data, on the server and in the browser.
const getDataName = async () => {
  if (options.empty) {
    return `empty-${randomUUID()}`;
  }
  const bundleText = JSON.stringify(await readCatalogBundle(options.catalog));
  const digest = createHash('sha256').update(bundleText).digest('hex');
  return `catalog-${digest.slice(0, 12)}`;
};

const startMetro = apiUrl => {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  const child = spawn(
    process.execPath,
    [
      cliPath,
      'start',
      '--host',
      options.host,
      '--port',
      options['metro-port'],
      '--no-interactive',
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PETALFALL_API_URL: apiUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  cleanupSteps.push(() => child.kill());
  return once(child, 'exit');
};

const runServices = async () => {
  const interruption = Promise.race(
    ['SIGINT', 'SIGTERM'].map(signal => once(process, signal)),
  );
  const dataName = await getDataName();
  const dataDirectory = path.join(ROOT_DIRECTORY, '.dev-data', dataName);
  if (options.empty) {
    cleanupSteps.push(() =>
      rm(dataDirectory, { recursive: true, force: true }),
    );
  }
  const api = await startApiServer({
    dataDirectory,
    host: options.host,
    port: options['api-port'],
    onLog: line => console.log(`[server] ${line}`),
  });
  cleanupSteps.push(api.stop);
  const metroExit = startMetro(api.url);
  if (!options.empty && (await fetchPublishedVersion(api.url)) === 0) {
    await publishCatalog(api.url, options.catalog);
  }
  const preview = await startPreviewDevServer({
    apiUrl: api.url,
    port: Number(options['preview-port']),
    storageName: dataName,
  });
  cleanupSteps.push(preview.stop);

  console.log(`
  Preview     ${preview.url}
  API         ${api.url}
  Metro       http://${options.host}:${options['metro-port']}
  Passphrase  ${DEV_PASSPHRASE}

  Press Ctrl-C to stop.
`);
  // The rest keeps running when one part stops, so that the app can be tried offline.
  api.exit.then(() => console.log('The server has stopped.'));
  metroExit.then(() => console.log('Metro has stopped.'));
  await interruption;
};

try {
  await runServices();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const runStep of cleanupSteps.reverse()) {
    await runStep();
  }
}
