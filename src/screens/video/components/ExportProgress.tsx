import { Bar } from '../../../components/charts/Bar';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useTheme';

interface Props {
  percent: number;
  cancelling: boolean;
  onCancel(): void;
}

export function ExportProgress({ percent, cancelling, onCancel }: Props) {
  const { primary } = useColors();
  return (
    <Row gap="lg">
      <Column
        fill
        gap="xs"
        accessible
        role="progressbar"
        aria-label="Exporting"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Text variant="label">
          {cancelling ? 'Stopping…' : `Exporting… ${percent}%`}
        </Text>
        <Bar fills={[{ amount: percent, color: primary }]} most={100} />
      </Column>
      <Button
        look="quiet"
        label="Cancel"
        disabled={cancelling}
        onPress={onCancel}
      />
    </Row>
  );
}
