import type { BottleFacts } from '../bottles/facts';
import { describeEnd } from '../bottles/wording';
import { counted } from '../text/wording';
import { formatDay } from '../time/format';

/** When an open bottle ends and what follows it, or how long a sealed one has waited. */
export function outlookOf(facts: BottleFacts): string[] {
  const { status, acquiredOn } = facts.bottle;
  if (status === 'unopened') {
    return acquiredOn ? [`Acquired ${formatDay(acquiredOn, facts.today)}`] : [];
  }
  const { question, forecast, wearsLeft } = describeEnd(facts);
  return [
    question ?? forecast ?? wearsLeft ?? [],
    facts.backups > 0 ? counted(facts.backups, 'sealed backup') : [],
  ].flat();
}
