import { hasBottomedOut } from '../bottles/estimate';
import type { BottleFacts } from '../bottles/facts';
import { FINISHED_QUESTION } from '../bottles/summaryLines';
import { describeForecast } from '../bottles/wording';
import { counted } from '../text/wording';
import { formatDay } from '../time/format';

function endOf({ level, runsOutOn, today }: BottleFacts): string | undefined {
  if (hasBottomedOut(level)) {
    return FINISHED_QUESTION;
  }
  if (runsOutOn) {
    return describeForecast(runsOutOn, today);
  }
  return level.wearsLeft
    ? `About ${counted(level.wearsLeft, 'wear')} left`
    : undefined;
}

/** When an open bottle ends and what follows it, or how long a sealed one has waited. */
export function outlookOf(facts: BottleFacts): string[] {
  const { status, acquiredOn } = facts.bottle;
  if (status === 'unopened') {
    return acquiredOn ? [`Acquired ${formatDay(acquiredOn, facts.today)}`] : [];
  }
  return [
    endOf(facts) ?? [],
    facts.backups > 0 ? counted(facts.backups, 'sealed backup') : [],
  ].flat();
}
