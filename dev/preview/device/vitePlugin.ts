import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import express, {type Express, type Request} from 'express';
import type {Plugin} from 'vite';

import {FILES_ROUTE, PDF_PAGES_ROUTE} from './routes';

const PDF_RESOLUTION_DPI = 110;

/** Returns each page as a PNG data URI. */
async function renderPdfPages(pdf: Buffer): Promise<string[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fieldwatt-pdf-'));
  try {
    await writeFile(path.join(directory, 'input.pdf'), pdf);
    await promisify(execFile)('pdftoppm', ['-png', '-r', `${PDF_RESOLUTION_DPI}`, 'input.pdf', 'page'], {
      cwd: directory,
    });
    const pageNames = (await readdir(directory)).filter(name => name.endsWith('.png')).sort();
    return await Promise.all(
      pageNames.map(
        async name => `data:image/png;base64,${await readFile(path.join(directory, name), 'base64')}`,
      ),
    );
  } finally {
    await rm(directory, {recursive: true});
  }
}

function createRoutes(filesDirectory: string): Express {
  // Normalising from the root removes every `..` segment.
  const getFilePath = (request: Request<{segments: string[]}>): string =>
    path.join(filesDirectory, path.join('/', ...request.params.segments));
  const parseBody = express.raw({type: () => true, limit: '100mb'});

  return express()
    .get(`${FILES_ROUTE}/*segments`, (request, response) => {
      response.sendFile(getFilePath(request), {dotfiles: 'allow'}, error => {
        // A missing file is not a 404, which the browser would log as an error.
        if (error && !response.headersSent) {
          response.status(204).end();
        }
      });
    })
    .put(`${FILES_ROUTE}/*segments`, parseBody, async (request: Request<{segments: string[]}>, response) => {
      const filePath = getFilePath(request);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, request.body ?? '');
      response.end();
    })
    .delete(`${FILES_ROUTE}/*segments`, async (request, response) => {
      await rm(getFilePath(request), {recursive: true, force: true});
      response.end();
    })
    .post(PDF_PAGES_ROUTE, parseBody, async (request, response) => {
      response.json(await renderPdfPages(request.body));
    });
}

/** Keeps the files of the preview's device on disk, so that their URIs load in an image and outlast a reload. */
export function createDeviceFilesPlugin(filesDirectory = '.dev-data/device-files'): Plugin {
  const routes = createRoutes(path.resolve(filesDirectory));
  return {
    name: 'fieldwatt-device-files',
    configureServer: server => void server.middlewares.use(routes),
    configurePreviewServer: server => void server.middlewares.use(routes),
  };
}
