import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { radius, space } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';

interface Props {
  percent: number;
  cancelling: boolean;
  onCancel(): void;
}

export function ExportProgress({ percent, cancelling, onCancel }: Props) {
  const styles = useStyles();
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
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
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

const useStyles = themedStyles(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  done: { height: space.sm, backgroundColor: colors.primary },
}));
