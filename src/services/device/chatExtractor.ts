import { explain, ImportError } from '../../domain/import/importError';
import { PROMPT } from '../../domain/import/prompt';
import { readReply } from '../../domain/import/readReply';
import { checkSize } from '../../domain/import/sizeLimit';
import type { ExtractConnection, ExtractService } from '../extract';
import { contentOf, type ChatResponse } from './chatResponse';

const TIMEOUT_SECONDS = 20;

// Reasoning models spend part of this before they write anything.
const MAX_TOKENS = 4096;

async function post(
  { endpoint, model, key }: ExtractConnection,
  text: string,
): Promise<ChatResponse> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_SECONDS * 1000);
  try {
    const response = await fetch(`${endpoint}/chat/completions`, {
      method: 'POST',
      credentials: 'omit',
      signal: request.signal,
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/json',
      },
      // Providers agree on nothing more: each refuses some other option.
      body: JSON.stringify({
        model,
        messages: [
          { role: 'system', content: PROMPT },
          { role: 'user', content: text },
        ],
        max_completion_tokens: MAX_TOKENS,
      }),
    });
    return { status: response.status, body: await response.text() };
  } catch {
    throw new ImportError(
      request.signal.aborted
        ? `The provider did not answer within ${TIMEOUT_SECONDS} seconds. Try again, or choose a quicker model.`
        : 'The provider could not be reached. Check your connection, and the endpoint in Settings.',
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Extracts through any provider that speaks the chat completions format. */
export const connectChatExtractor = (
  connection: ExtractConnection,
): ExtractService => ({
  async extract(text) {
    checkSize(text);
    const reply = contentOf(await post(connection, text));
    try {
      return readReply(reply, text);
    } catch (error) {
      throw new ImportError(`The reply could not be read. ${explain(error)}`);
    }
  },
});
