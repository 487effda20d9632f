import { JsonError } from '../json/jsonError';

/** Its message is written for the user, and never quotes a provider. */
export class ImportError extends Error {}

/** Other errors stay unshown, since a failed request may quote the key. */
export const explain = (error: unknown): string =>
  error instanceof ImportError || error instanceof JsonError
    ? error.message
    : 'Something went wrong. Try again.';
