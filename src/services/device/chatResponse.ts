import { z } from 'zod';
import { ImportError } from '../../domain/import/importError';

export interface ChatResponse {
  status: number;
  body: string;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z
    .object({
      refusal: z.string().nullish(),
      content: z
        .string()
        .or(z.array(z.object({ type: z.string(), text: z.string().nullish() })))
        .nullish(),
    })
    .default({}),
});

const replySchema = z.object({ choices: z.array(choiceSchema) });

const errorSchema = z.object({
  error: z.object({ code: z.coerce.number().catch(0) }),
});

function parseBody<Body>(schema: z.ZodType<Body>, body: string) {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** In our own words, because a provider's may quote the key. */
function describeFailure({ status, body }: ChatResponse): string {
  // OpenRouter may send its error, with the real status, inside a 200.
  const code =
    status === 200 ? parseBody(errorSchema, body)?.error.code : status;

  if (code === 401 || body.includes('API_KEY_INVALID')) {
    return 'The provider did not accept your key. Enter it again in Settings.';
  }
  if (code === 402 || body.includes('insufficient_quota')) {
    return 'Your account with the provider has no credit left.';
  }
  switch (code) {
    case undefined:
      return 'The answer was not an assistant’s reply. Check the endpoint in Settings.';
    case 400:
    case 404:
      return 'The provider turned the request down. Check the model and the endpoint in Settings.';
    case 403:
      return 'The provider does not allow this request with your key.';
    case 413:
      return 'The text is too long for this provider. Try a shorter one.';
    case 429:
      return 'The provider has had too many requests. Wait a minute, then try again.';
    default:
      return 'The provider had a problem of its own. Try again later.';
  }
}

/** What the model wrote. Throws unless it answered, and to the end. */
export function contentOf(response: ChatResponse): string {
  const choice = parseBody(replySchema, response.body)?.choices[0];
  if (response.status !== 200 || !choice) {
    throw new ImportError(describeFailure(response));
  }

  const { message, finish_reason: ending } = choice;
  const parts = Array.isArray(message.content)
    ? message.content
    : [{ type: 'text', text: message.content }];
  if (
    message.refusal ||
    ending === 'content_filter' ||
    parts.some(part => part.type === 'refusal')
  ) {
    throw new ImportError('The assistant declined to read this text.');
  }
  if (ending === 'length' || ending === 'error') {
    throw new ImportError(
      'The reply was cut off before its end. Try again with a shorter text.',
    );
  }

  const content = parts
    .map(part => (part.type === 'text' ? part.text : ''))
    .join('');
  if (content.trim() === '') {
    throw new ImportError('The assistant sent an empty reply. Try again.');
  }
  return content;
}
