import type {
  HttpRequest,
  HttpResult,
  HttpTransport,
  PendingRequest,
} from '../../src/services/HttpTransport';
import type { Scheduler } from '../../src/services/Scheduler';
import {
  createEchoReply,
  FAILURE_REPLIES,
  type FailureName,
} from './providerReplies';

export type HttpMode = 'success' | 'hang' | 'offline' | FailureName;

export const HTTP_MODES: readonly HttpMode[] = [
  'success',
  'hang',
  'offline',
  ...(Object.keys(FAILURE_REPLIES) as FailureName[]),
];

const FAKE_LATENCY_MS = 600;

/** Answers in memory and never touches the network. */
export class FakeHttpTransport implements HttpTransport {
  readonly requests: HttpRequest[] = [];
  private mode: HttpMode = 'success';

  constructor(private readonly scheduler: Scheduler) {}

  setMode(mode: HttpMode): void {
    this.mode = mode;
  }

  sendPost(request: HttpRequest): PendingRequest {
    this.requests.push(request);
    const { mode } = this;
    let cancel = () => {};
    const result = new Promise<HttpResult>((resolve, reject) => {
      const cancelTimer = this.scheduler.startTimer(
        () => {
          if (mode === 'hang' || mode === 'offline') {
            reject(new Error(`sendPost: no response in mode ${mode}`));
            return;
          }
          const reply =
            mode === 'success'
              ? createEchoReply(request.body)
              : FAILURE_REPLIES[mode];
          resolve({ kind: 'response', ...reply });
        },
        mode === 'hang' ? request.timeoutMs : FAKE_LATENCY_MS,
      );
      cancel = () => {
        cancelTimer();
        reject(new Error('sendPost: cancelled'));
      };
    });
    return { result, cancel };
  }
}
