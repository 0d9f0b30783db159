interface ProviderReply {
  status: number;
  body: string;
}

export function createChatReply(
  content: string | null,
  finishReason = 'stop',
): ProviderReply {
  const message = { role: 'assistant', content };
  const choices = [{ index: 0, message, finish_reason: finishReason }];
  return { status: 200, body: JSON.stringify({ choices }) };
}

function createErrorReply(status: number, code: string, message: string) {
  return { status, body: JSON.stringify({ error: { code, message } }) };
}

/** Answers with the request's last message, so that a result shows what was sent. */
export function createEchoReply(requestBody: string): ProviderReply {
  const { messages } = JSON.parse(requestBody);
  return createChatReply(`[AI] ${messages[messages.length - 1].content}`);
}

/** The failures that the stand-in transport and the stand-in server share. */
export const FAILURE_REPLIES = {
  '401': createErrorReply(401, 'invalid_api_key', 'Incorrect API key.'),
  '403': createErrorReply(403, 'forbidden', 'Access denied.'),
  '429': createErrorReply(429, 'rate_limit_exceeded', 'Too many requests.'),
  '500': createErrorReply(500, 'server_error', 'The server is overloaded.'),
  noBalance: createErrorReply(429, 'insufficient_quota', 'Quota exceeded.'),
  unknownModel: createErrorReply(404, 'model_not_found', 'No such model.'),
  invalidJson: { status: 200, body: '<html>Sign in to Wi-Fi</html>' },
  empty: createChatReply(null),
  cutOff: createChatReply('The meeting has', 'length'),
} satisfies Record<string, ProviderReply>;

export type FailureName = keyof typeof FAILURE_REPLIES;
