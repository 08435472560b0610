import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { ROOT_DIRECTORY } from '../../dev/commands/settings';
import { PREVIEW_DIRECTORY } from './run';

interface Preview {
  readonly url: string;
  stop(): void;
}

/** Serves the built preview on a free port, with `apiUrl` under /api of the same origin. */
export async function startPreview(apiUrl: string): Promise<Preview> {
  const listener = express()
    .use(
      '/api',
      createProxyMiddleware({ target: apiUrl, pathRewrite: { '^/api': '' }, logLevel: 'silent' }),
    )
    .use(express.static(PREVIEW_DIRECTORY))
    .use(express.static(path.join(ROOT_DIRECTORY, 'assets')))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => listener.close().closeAllConnections(),
  };
}
