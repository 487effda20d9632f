import type { Block } from '../../domain/share/poster';
import { onCard, type Band, type Page } from '../page';
import { drawCaption } from '../smallPrint';

export const message = (page: Page, { text }: Block<'message'>): Band =>
  onCard(page, {
    height: 120,
    draw: box => drawCaption(page, text, box, 36),
  });
