import { request as sendRequest } from 'node:http';
import type {
  HttpResult,
  HttpTransport,
} from '../../src/services/HttpTransport';
import type { StandInAiServer } from './StandInAiServer';

/**
 * Sends every https URL, whatever its host, to `server` over plain HTTP on loopback. It applies no timeout,
 * so that tests exercise the product's own deadline.
 */
export function createLoopbackTransport(
  server: StandInAiServer,
): HttpTransport {
  return {
    sendPost({ url, expectedAuthority, headers, body, maxResponseBytes }) {
      const { protocol, hostname, port, host, pathname } = new URL(url);
      expect(`${protocol}//${hostname}:${port || 443}`).toBe(
        `https://${expectedAuthority}`,
      );
      const request = sendRequest({
        host: '127.0.0.1',
        port: server.port,
        path: pathname,
        method: 'POST',
        headers: { ...headers, Host: host },
        agent: false,
      });
      const result = new Promise<HttpResult>((resolve, reject) => {
        request.on('error', reject).on('response', response => {
          let bytes = Buffer.alloc(0);
          response.on('error', reject);
          response.on('data', chunk => {
            bytes = Buffer.concat([bytes, chunk]);
            if (bytes.length > maxResponseBytes) {
              resolve({ kind: 'responseTooLarge' });
              request.destroy();
            }
          });
          response.on('end', () =>
            resolve({
              kind: 'response',
              status: response.statusCode!,
              body: bytes.toString(),
            }),
          );
        });
      });
      request.end(body);
      return { result, cancel: () => request.destroy(new Error('cancelled')) };
    },
  };
}
