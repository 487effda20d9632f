import { formatMl } from '../bottles/wording';
import { numberText, type TypedNumber } from '../money/typedNumber';
import { readLevel, readLevelInMl } from './typedAmounts';

/** A way of typing a level. */
interface LevelUnit {
  read(text: string): TypedNumber;
  write(pct: number): string;
  /** The same level in the other unit. */
  explain(pct: number): string | undefined;
}

interface LevelUnits {
  percent: LevelUnit;
  ml?: LevelUnit;
}

export type LevelUnitName = keyof LevelUnits;

export function levelUnits(sizeMl: number | undefined): LevelUnits {
  const percent = { read: readLevel, write: String, explain: () => undefined };
  if (!sizeMl) {
    return { percent };
  }
  const mlAt = (pct: number) => Number(((sizeMl * pct) / 100).toPrecision(10));
  const ofAll = `of ${formatMl(sizeMl)}`;
  return {
    percent: { ...percent, explain: pct => `${formatMl(mlAt(pct))} ${ofAll}` },
    ml: {
      read: text => readLevelInMl(text, sizeMl),
      write: pct => numberText(mlAt(pct)),
      explain: pct => `${pct}% ${ofAll}`,
    },
  };
}
