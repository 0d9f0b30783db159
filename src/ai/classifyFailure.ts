import type { AiError, AiFailure } from './completion';

export interface ProviderError {
  status: number;
  /** The body's `code` and `type` fields, separated by a space. */
  codes: string;
  message: string;
}

const MAX_SCANNED_LENGTH = 1000;
const MAX_DETAIL_CHARACTERS = 160;
const KEY_FRAGMENT_LENGTH = 4;

// Providers disagree on statuses: an empty account is a 400, a 402 or a 429.
const NO_BALANCE =
  /insufficient[_ ](?:quota|balance|credits)|exceeded_current_quota|arrearage|credit balance|^1113 |余额不足/i;
const UNKNOWN_MODEL =
  /model.{0,120}(?:not[_ ](?:found|exist))|(?:invalid|unknown|not a valid|not found the)[_ ]model|not_found_error model|^1211 |模型不存在/i;
const INVALID_KEY = /api[_ ]key.{0,20}(?:invalid|not valid)|valid api key/i;
// eslint-disable-next-line no-control-regex
const INVISIBLE_RUN = /[\s\x00-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069]+/g;

function getErrorCode({ status, codes, message }: ProviderError): AiError {
  const description = `${codes} ${message}`.slice(0, MAX_SCANNED_LENGTH);
  if (status === 401 || status === 403) {
    return 'keyRefused';
  }
  if (status >= 300 && status < 400) {
    return 'redirected';
  }
  if (status === 402 || NO_BALANCE.test(description)) {
    return 'noBalance';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  if (UNKNOWN_MODEL.test(description)) {
    return 'unknownModel';
  }
  if (INVALID_KEY.test(description)) {
    return 'keyRefused';
  }
  return status === 404 ? 'endpointNotFound' : 'providerFailed';
}

/** Providers quote the key whole or with its middle masked, so any token that holds one of its ends is hidden. */
function sanitizeMessage(message: string, apiKey: string): string {
  const keyEnds = [
    apiKey.slice(0, KEY_FRAGMENT_LENGTH),
    apiKey.slice(-KEY_FRAGMENT_LENGTH),
  ];
  const text = message
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(INVISIBLE_RUN, ' ')
    .replace(/[!-~]+/g, token =>
      keyEnds.some(end => token.includes(end)) ? '•••' : token,
    );
  return Array.from(text.trim()).slice(0, MAX_DETAIL_CHARACTERS).join('');
}

export function classifyFailure(
  providerError: ProviderError,
  apiKey: string,
): AiFailure {
  const error = getErrorCode(providerError);
  if (error !== 'providerFailed') {
    return { error };
  }
  const message = sanitizeMessage(providerError.message, apiKey);
  return {
    error,
    detail: [`HTTP ${providerError.status}`, message]
      .filter(Boolean)
      .join(': '),
  };
}
