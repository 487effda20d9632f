import type { ImportDraft } from '../domain/import/importDraft';

export interface ExtractConnection {
  endpoint: string;
  model: string;
  key: string;
}

export interface ExtractService {
  extract(text: string): Promise<ImportDraft>;
}
