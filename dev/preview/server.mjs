import path from 'node:path';
import { build, createServer, preview, transformWithOxc } from 'vite';
import { ROOT_DIRECTORY } from '../paths.mjs';

const HOST = '127.0.0.1';
const EXTENSIONS = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];
const JSX_IN_JS = { moduleTypes: { '.js': 'jsx' } };

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules') && !id.startsWith('\0')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

// The bundler only selects the web renderer. index.js hands in the stand-ins.
const createConfig = ({ isDevelopment, storageName = 'petalfall' }) => ({
  configFile: false,
  root: path.join(ROOT_DIRECTORY, 'dev', 'preview'),
  cacheDir: path.join(ROOT_DIRECTORY, 'node_modules', '.vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [jsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(isDevelopment),
    'import.meta.env.STORAGE_NAME': JSON.stringify(storageName),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    // moment's locales register with its "main" build, not its "jsnext:main" one.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    // The dependency scan cannot see the import that the JSX transform adds.
    include: ['react/jsx-runtime'],
    rolldownOptions: { ...JSX_IN_JS, resolve: { extensions: EXTENSIONS } },
  },
});

const createProxy = apiUrl => ({
  '/api': {
    target: apiUrl,
    ws: true,
    rewrite: url => url.replace(/^\/api/, ''),
  },
});

const describeServer = server => ({
  url: server.resolvedUrls.local[0],
  stop: () => server.close(),
});

/** Serves the preview from source, with the API at `apiUrl` under /api. */
export const startPreviewDevServer = async ({ apiUrl, port, storageName }) => {
  const server = await createServer({
    ...createConfig({ isDevelopment: true, storageName }),
    server: { host: HOST, port, proxy: createProxy(apiUrl) },
  });
  return describeServer(await server.listen());
};

/** Writes a production build of the preview to `buildDirectory`. */
export const buildPreview = buildDirectory =>
  build({
    ...createConfig({ isDevelopment: false }),
    build: {
      outDir: buildDirectory,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      // Libraries carry "use client" directives, which mean nothing here.
      rolldownOptions: {
        ...JSX_IN_JS,
        checks: { moduleLevelDirective: false },
      },
    },
  });

/** Serves a build from `buildPreview` on a free port. */
export const servePreviewBuild = async ({ apiUrl, buildDirectory }) =>
  describeServer(
    await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: buildDirectory },
      preview: { host: HOST, port: 0, proxy: createProxy(apiUrl) },
    }),
  );
