import { classifyFailure, type ProviderError } from './classifyFailure';
import type { Completion } from './completion';

const REASONING_START = /^\s*<think(?:ing)?>/;
const REASONING_END = /<\/think(?:ing)?>/;
const CUT_OFF_REASONS: readonly unknown[] = ['length', 'content_filter'];

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body.trim());
  } catch {
    return undefined;
  }
}

function getField(value: unknown, key: string | number): unknown {
  return typeof value === 'object' && value !== null
    ? (value as Record<string | number, unknown>)[key]
    : undefined;
}

function convertToText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

function readProviderError(status: number, error: unknown): ProviderError {
  const code = getField(error, 'code');
  // A gateway that has already answered 200 reports the real status in `code`.
  const hasStatusInCode = status === 200 && typeof code === 'number';
  return {
    status: hasStatusInCode ? code : status,
    codes: [code, getField(error, 'type')].map(convertToText).join(' '),
    message: convertToText(getField(error, 'message') ?? error),
  };
}

/** `content` is a string, or an array of typed parts. */
function readContent(content: unknown): string {
  if (!Array.isArray(content)) {
    return convertToText(content);
  }
  return content
    .filter(part => getField(part, 'type') === 'text')
    .map(part => convertToText(getField(part, 'text')))
    .join('');
}

/** Either tag may be missing. A lone end tag is the user's own text when `sourceText` holds one. */
function stripReasoning(content: string, sourceText: string): string {
  const hasStartTag = REASONING_START.test(content);
  if (!hasStartTag && REASONING_END.test(sourceText)) {
    return content;
  }
  const endTag = REASONING_END.exec(content);
  if (endTag !== null) {
    return content.slice(endTag.index + endTag[0].length);
  }
  return hasStartTag ? '' : content;
}

/** Reads a chat-completions response. It never throws. */
export function parseReply(
  status: number,
  body: string,
  request: { apiKey: string; sourceText: string },
): Completion {
  const json = parseJson(body);
  const reply: unknown = Array.isArray(json) ? json[0] : json;
  const choice = getField(getField(reply, 'choices'), 0);
  const error = getField(reply, 'error') || getField(choice, 'error');
  if (status < 200 || status >= 300 || error) {
    return classifyFailure(
      readProviderError(status, error || reply),
      request.apiKey,
    );
  }
  const message = getField(choice, 'message');
  if (message === undefined) {
    return { error: 'invalidReply' };
  }
  if (CUT_OFF_REASONS.includes(getField(choice, 'finish_reason'))) {
    return { error: 'cutOffReply' };
  }
  const content = readContent(getField(message, 'content'));
  const text = stripReasoning(content, request.sourceText).trim();
  return text === '' ? { error: 'emptyReply' } : { text };
}
