import type { Frame } from '../../domain/layout/pane';
import { useServices, useSignal } from '../../services/useServices';
import { useLayout } from './contexts';

/** How much of a pane's lower end the keyboard covers. */
export function useKeyboardOverlap({ y, height }: Frame): number {
  const keyboardHeight = useSignal(useServices().display.keyboardHeight);
  const keyboardTop = useLayout().window.height - keyboardHeight;
  return Math.min(height, Math.max(0, y + height - keyboardTop));
}
