import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import type { HttpTransport } from '../services/HttpTransport';
import type { Scheduler } from '../services/Scheduler';

interface AdapterOptions {
  httpTransport: HttpTransport;
  scheduler: Scheduler;
  expectedAuthority: string;
  timeoutMs: number;
  maxResponseBytes: number;
}

/**
 * Sends an axios POST through `HttpTransport` and resolves with any status. axios's own adapter would
 * use React Native's XHR, which resends the body on a 307 and measures only idle time on iOS.
 */
export function createTransportAdapter({
  httpTransport,
  scheduler,
  ...limits
}: AdapterOptions): AxiosAdapter {
  return config =>
    new Promise((resolve, reject) => {
      const request = httpTransport.sendPost({
        ...limits,
        url: String(config.url),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
      });
      const cancelTimer = scheduler.startTimer(
        () => abortRequest(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
        limits.timeoutMs,
      );
      function abortRequest(error: Error) {
        cancelTimer();
        reject(error);
        request.cancel();
      }
      config.signal?.addEventListener?.('abort', () =>
        abortRequest(new CanceledError()),
      );
      request.result.finally(cancelTimer).then(result => {
        if (result.kind === 'responseTooLarge') {
          const message = `Response exceeds ${limits.maxResponseBytes} bytes`;
          reject(new AxiosError(message, AxiosError.ERR_BAD_RESPONSE));
        } else {
          const { status, body } = result;
          resolve({ status, statusText: '', data: body, headers: {}, config });
        }
      }, reject);
    });
}
