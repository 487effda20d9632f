import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { BottleFacts } from '../../../domain/bottles/facts';
import type { BuyAgain } from '../../../domain/records/bottle';
import type { Names } from '../../../domain/records/names';

const VERDICTS: Names<BuyAgain> = {
  yes: 'You would buy it again.',
  maybe: 'You might buy it again.',
  no: 'You would not buy it again.',
};

export function VerdictCard({
  bottle: { status, buyAgain, finalNote },
}: BottleFacts) {
  if (status !== 'empty' || !(buyAgain || finalNote)) {
    return null;
  }
  return (
    <Card title="Last word">
      {finalNote ? <Text variant="quote">{finalNote}</Text> : null}
      {buyAgain && <Text color="muted">{VERDICTS[buyAgain]}</Text>}
    </Card>
  );
}
