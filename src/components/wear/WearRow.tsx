import type { Wear } from '../../domain/records/wear';

export function WearRow(_: { wear: Wear }) {
  return null;
}
