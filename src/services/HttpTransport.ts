export interface HttpRequest {
  url: string;
  /** The consented lowercase `host:port`, with the port always written. The transport rejects a `url` with another. */
  expectedAuthority: string;
  headers: Record<string, string>;
  body: string;
  /** Deadline for the whole exchange. */
  timeoutMs: number;
  maxResponseBytes: number;
}

export type HttpResult =
  | { kind: 'response'; status: number; body: string }
  | { kind: 'responseTooLarge' };

export interface PendingRequest {
  /** Rejects on a network failure, a timeout or `cancel`. */
  result: Promise<HttpResult>;
  cancel(): void;
}

/** Sends one HTTPS POST with no redirect, cookie, cache or retry. A 3xx status is returned as a response. */
export interface HttpTransport {
  sendPost(request: HttpRequest): PendingRequest;
}
