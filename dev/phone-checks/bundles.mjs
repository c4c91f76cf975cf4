import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.mjs';
import { getModulePath, runCommand, runReactNative } from './commands.mjs';

// A reserved name. The checks only inline it and never connect to it.
const RELEASE_API_URL = 'https://api.example.org';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const RELEASE_SOURCE_PATTERN =
  /^(index\.js|App\.js|(app|package)\.json|src\/.+|node_modules\/.+)$/;

const getBundlePath = ({ platform, outputDirectory }) =>
  path.join(outputDirectory, `${platform}.bundle`);

const buildBundle = (target, apiUrl) => {
  const bundlePath = getBundlePath(target);
  runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${target.platform}`,
      '--dev=false',
      // The native builds leave minification to Hermes too.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { PETALFALL_API_URL: apiUrl },
  );
};

export const checkReleaseBundle = target => {
  buildBundle(target, RELEASE_API_URL);
  const code = readFileSync(getBundlePath(target), 'utf8');
  assert(code.includes(RELEASE_API_URL), 'The bundle lacks the API address');
  assert(
    !code.includes('127.0.0.1:8000'),
    'The bundle contains the development address',
  );
};

export const checkBundleSources = target => {
  const sourceMap = readFileSync(`${getBundlePath(target)}.map`, 'utf8');
  const sources = JSON.parse(sourceMap)
    // Metro's own prelude and entry calls have no file.
    .sources.filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    );
  assert(
    sources.includes('src/device/index.js'),
    'The source map lacks src/device/index.js',
  );
  assert.deepEqual(
    sources.filter(source => !RELEASE_SOURCE_PATTERN.test(source)),
    [],
  );
};

export const checkHermesBytecode = target => {
  const bundlePath = getBundlePath(target);
  runCommand(
    getModulePath(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`),
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
};

export const checkAddressIsRequired = target => {
  // An empty variable would fall back to the developer's own .env files.
  for (const apiUrl of [' ', 'http://api.example.org']) {
    assert.throws(
      () => buildBundle(target, apiUrl),
      /A release needs an HTTPS address/,
    );
  }
};
