import { formatNumber } from '../domain/text/wording';
import type { Box } from './box';
import type { Page } from './page';

export const drawCaption = (
  { pen, colors }: Page,
  text: string,
  box: Box,
  size: number,
) => pen.text(text, box, { size, color: colors.muted, align: 'centre' });

export const moreOf = (count: number): string =>
  `+${formatNumber(count)}\u00a0more`;

export const MORE_HEIGHT = 40;

export function drawMore(page: Page, count: number, box: Box): void {
  if (count > 0) {
    drawCaption(page, moreOf(count), box, 26);
  }
}

export function drawLabel({ pen, colors }: Page, text: string, box: Box): void {
  pen.text(text.toUpperCase(), box, {
    size: 22,
    color: colors.muted,
    face: 'strong',
    tracking: 3,
  });
}
