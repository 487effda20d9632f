import { z } from 'zod';
import { LIMITS, line } from '../records/fields';
import type { Names } from '../records/names';

export interface Provider {
  endpoint: string;
  model: string;
}

export const PROVIDER_NAMES: Names<string> = {
  'https://api.openai.com/v1': 'OpenAI',
  'https://api.anthropic.com/v1': 'Anthropic',
  'https://generativelanguage.googleapis.com/v1beta/openai': 'Gemini',
  'https://openrouter.ai/api/v1': 'OpenRouter',
};

// No user name, backslash or query: the host that we name must be the one that is called.
const ADDRESS =
  /^https:\/\/((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)(?:\/[\w.~%:@/-]*)?$/i;

/** Only a plain HTTPS address has one. */
export const hostOf = (endpoint: string): string | undefined =>
  ADDRESS.exec(endpoint.trim())?.[1]?.toLowerCase().replace(/:443$/, '');

export const connectionSchema = z.object({
  endpoint: line(LIMITS.line)
    .regex(
      ADDRESS,
      'Use a plain HTTPS address, such as https://example.com/v1.',
    )
    .overwrite(address => address.replace(/(\/chat\/completions)?\/*$/, '')),
  model: line(LIMITS.line).min(1, 'Enter the name of a model.'),
  key: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, 'A key has no spaces or accents. Copy it again.'),
});
