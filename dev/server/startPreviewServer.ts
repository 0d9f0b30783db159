import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { runServer } from 'metro';
import { createPreviewConfig } from './metroConfig';
import { createStaticMiddleware } from './staticFiles';

const HOST = '127.0.0.1';
const PROJECT_ROOT = resolve(__dirname, '../..');

/** Port 0 takes a free port. */
export async function startPreviewServer(
  port: number,
): Promise<{ address: string; close(): void }> {
  const { httpServer } = await runServer(
    createPreviewConfig(PROJECT_ROOT, port),
    {
      host: HOST,
      unstable_extraMiddleware: createStaticMiddleware(PROJECT_ROOT),
    },
  );
  return {
    address: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
