import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import {
  createChatReply,
  createEchoReply,
  FAILURE_REPLIES,
  type FailureName,
} from '../../dev/standIns/providerReplies';

interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** Resolves when the response ends or the client disconnects. */
  closed: Promise<unknown>;
}

const DRIP_INTERVAL_MS = 5;

/**
 * A chat-completions server on loopback. The first path segment chooses its behaviour: `v1` echoes,
 * `hang`, `drip`, `huge`, `redirect`, or a name in `FAILURE_REPLIES`.
 */
export class StandInAiServer {
  readonly requests: ReceivedRequest[] = [];
  /** Where `redirect` points. */
  redirectUrl = '';

  private readonly server = createServer(async (request, response) => {
    const { url: path = '', headers } = request;
    const closed = once(response, 'close');
    const body = await readText(request);
    this.requests.push({ path, headers, body, closed });
    this.respond(path.split('/')[1], body, response);
    this.server.emit('received');
  });

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  async waitForRequest(): Promise<ReceivedRequest> {
    if (this.requests.length === 0) {
      await once(this.server, 'received');
    }
    return this.requests[0];
  }

  private respond(behavior: string, body: string, response: ServerResponse) {
    if (behavior === 'drip') {
      const timer = setInterval(() => response.write('\n'), DRIP_INTERVAL_MS);
      response.on('close', () => clearInterval(timer)).write('\n');
    } else if (behavior === 'redirect') {
      response.writeHead(307, { Location: this.redirectUrl }).end();
    } else if (behavior === 'huge') {
      response.end(createChatReply('a'.repeat(1_100_000)).body);
    } else if (behavior !== 'hang') {
      const reply =
        FAILURE_REPLIES[behavior as FailureName] ?? createEchoReply(body);
      response.writeHead(reply.status).end(reply.body);
    }
  }
}

/** Runs a new server for each test of the calling file. */
export function registerAiServer(): StandInAiServer {
  const server = new StandInAiServer();
  beforeEach(() => {
    server.requests.length = 0;
    return server.start();
  });
  afterEach(() => server.stop());
  return server;
}
