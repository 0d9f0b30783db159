import axios, { AxiosError, isAxiosError } from 'axios';
import type { CommonServices } from '../services/Services';
import type { AiProvider } from '../storage/models';
import { checkAiAccess } from './access';
import type { Completion, Prompt } from './completion';
import { createTransportAdapter } from './createTransportAdapter';
import { parseReply } from './parseReply';

const TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 1_000_000;

export type AiServices = Pick<
  CommonServices,
  'keychain' | 'httpTransport' | 'scheduler'
>;

interface CompletionRequest {
  provider: AiProvider | null;
  hasFullAccess: boolean;
  prompt: Prompt;
  signal: AbortSignal;
}

export const PING_PROMPT: Prompt = { instruction: null, text: 'ping' };

function createMessages({ instruction, text }: Prompt) {
  const userMessage = { role: 'user', content: text };
  return instruction === null
    ? [userMessage]
    : [{ role: 'system', content: instruction }, userMessage];
}

/** The product's only network call: at most one POST. It never rejects, since an axios error holds the API key. */
export async function requestCompletion(
  { keychain, httpTransport, scheduler }: AiServices,
  { provider, hasFullAccess, prompt, signal }: CompletionRequest,
): Promise<Completion> {
  const access = checkAiAccess(provider, hasFullAccess);
  if (access.error !== null) {
    return { error: access.error };
  }
  const { keyRef, model } = access.provider;
  const apiKey = await keychain.getSecret(keyRef).catch(() => null);
  if (apiKey === null) {
    return { error: 'keyRefused' };
  }
  try {
    // Some providers reject any field besides these two.
    const body = { model, messages: createMessages(prompt) };
    const response = await axios.post<string>(
      access.address.endpointUrl,
      body,
      {
        adapter: createTransportAdapter({
          httpTransport,
          scheduler,
          expectedAuthority: access.address.authority,
          timeoutMs: TIMEOUT_MS,
          maxResponseBytes: MAX_REPLY_BYTES,
        }),
        headers: {
          Accept: 'application/json',
          Authorization: `Bearer ${apiKey}`,
        },
        responseType: 'text',
        signal,
      },
    );
    return parseReply(response.status, response.data, {
      apiKey,
      sourceText: prompt.text,
    });
  } catch (error) {
    const isTooLarge =
      isAxiosError(error) && error.code === AxiosError.ERR_BAD_RESPONSE;
    return { error: isTooLarge ? 'replyTooLarge' : 'unreachable' };
  }
}
