import type { ImportDraft } from '../domain/import/importDraft';
import type { Provider } from '../domain/import/provider';

export interface ExtractConnection extends Provider {
  key: string;
}

export interface ExtractService {
  /** A draft for each perfume in the text. Failures are `ImportError`s. */
  extract(text: string): Promise<ImportDraft[]>;
}
