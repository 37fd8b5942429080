import path from 'node:path';

import type {InlineConfig} from 'vite';

import {getOrigin, getPort, LOOPBACK_HOST, type Endpoints} from 'dev/endpoints';
import type {DevEnvironment} from 'dev/environment';
import {getRuntimeDirectory, PROJECT_ROOT} from 'dev/runner/paths';

import {createDeviceFilesPlugin} from './device/vitePlugin';

export interface PreviewServer {
  close(): Promise<void>;
}

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** React Native libraries publish JSX in .js files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

export function getPreviewUrl({portOffset}: Endpoints): string {
  return getOrigin({host: LOOPBACK_HOST, portOffset}, 'preview');
}

async function createViteConfig(environment: DevEnvironment): Promise<InlineConfig> {
  const {default: createReactPlugin} = await import('@vitejs/plugin-react');
  const {host, portOffset, dataDirectory} = environment;
  const serverOptions = {
    host: LOOPBACK_HOST,
    port: getPort(environment, 'preview'),
    strictPort: true,
    proxy: {'/control/': getOrigin(environment, 'control')},
  };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT_ROOT, 'build', 'vite'),
    logLevel: 'error',
    clearScreen: false,
    plugins: [createReactPlugin(), createDeviceFilesPlugin(path.join(dataDirectory, 'device-files'))],
    define: {
      global: 'globalThis',
      __DEV__: 'true',
      'process.env.NODE_ENV': '"development"',
      PREVIEW_ENDPOINTS: JSON.stringify({host, portOffset}),
    },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {
          find: /^react-native$/,
          replacement: path.join(PROJECT_ROOT, 'node_modules/react-native-web/dist/index.js'),
        },
        {find: /^(src|domain|dev|assets)\//, replacement: `${PROJECT_ROOT}/$1/`},
      ],
    },
    optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: MODULE_TYPES}},
    build: {
      outDir: path.join(getRuntimeDirectory(portOffset), 'preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [path.join(__dirname, 'index.html'), path.join(__dirname, 'phone.html')],
        moduleTypes: MODULE_TYPES,
      },
    },
    server: serverOptions,
    preview: serverOptions,
  };
}

/** Serves the source, with hot reload. */
export async function startPreviewServer(environment: DevEnvironment): Promise<PreviewServer> {
  const {createServer} = await import('vite');
  return (await createServer(await createViteConfig(environment))).listen();
}

/** Serves one bundle, which loads faster than the source's modules and never reloads during a script. */
export async function servePreviewBundle(environment: DevEnvironment): Promise<PreviewServer> {
  const {build, preview} = await import('vite');
  await build(await createViteConfig(environment));
  return preview(await createViteConfig(environment));
}
