import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Plugin } from 'vite';
import { createViteConfig } from './vite-config';

const HOST = '127.0.0.1';

interface PreviewOptions {
  /** Zero picks a free port. */
  port: number;
  hubUrl: string;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function getUrl(address: unknown): string {
  return `http://${HOST}:${(address as AddressInfo).port}`;
}

/** Starts the development server, which reloads the page when a file changes. */
export async function startPreview({
  port,
  hubUrl,
}: PreviewOptions): Promise<PreviewServer> {
  const { createServer, mergeConfig } = await import('vite');
  const hubUrlPlugin: Plugin = {
    name: 'hub-url',
    transformIndexHtml: html => html.replace('HUB_URL', hubUrl),
  };
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [hubUrlPlugin],
      server: { host: HOST, port, strictPort: true },
    }),
  );
  await server.listen();
  return {
    url: getUrl(server.httpServer!.address()),
    close: () => server.close(),
  };
}

/** Writes a production build, which `servePreview` can serve for any hub. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: path.resolve(outputDirectory), emptyOutDir: true },
    }),
  );
}

export async function servePreview({
  port,
  hubUrl,
  outputDirectory,
}: PreviewOptions & { outputDirectory: string }): Promise<PreviewServer> {
  const { preview } = await import('vite');
  const html = await readFile(path.join(outputDirectory, 'index.html'), 'utf8');
  const hubUrlPlugin: Plugin = {
    name: 'hub-url',
    configurePreviewServer({ middlewares }) {
      middlewares.use((request, response, next) => {
        if (request.url?.split('?')[0] !== '/') {
          return next();
        }
        response.setHeader('Content-Type', 'text/html');
        response.end(html.replace('HUB_URL', hubUrl));
      });
    },
  };
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    plugins: [hubUrlPlugin],
    build: { outDir: path.resolve(outputDirectory) },
    preview: { host: HOST, port, strictPort: true },
  });
  return {
    url: getUrl(server.httpServer.address()),
    close: () => server.close(),
  };
}
