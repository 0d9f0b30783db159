export type AiError =
  | 'noFullAccess'
  | 'noProvider'
  | 'invalidUrl'
  | 'noConsent'
  | 'keyRefused'
  | 'rateLimited'
  | 'unreachable'
  | 'noBalance'
  | 'unknownModel'
  | 'endpointNotFound'
  | 'redirected'
  | 'providerFailed'
  | 'invalidReply'
  | 'emptyReply'
  | 'cutOffReply'
  | 'replyTooLarge';

export interface AiFailure {
  error: AiError;
  /** The provider's own explanation, shortened and without the API key. */
  detail?: string;
}

export type Completion = { text: string } | AiFailure;

export interface Prompt {
  instruction: string | null;
  text: string;
}
