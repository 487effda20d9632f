import type { Block } from '../../domain/share/poster';
import { onCard, type Band, type Page } from '../page';

export const message = (page: Page, { text }: Block<'message'>): Band =>
  onCard(page, {
    height: 120,
    draw: box =>
      page.pen.text(text, box, {
        size: 36,
        color: page.colors.muted,
        align: 'centre',
      }),
  });
