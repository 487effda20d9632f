import { IconDisc } from '../../../components/ui/IconDisc';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { formatDay } from '../../../domain/time/format';
import { dayOf } from '../../../domain/time/stamp';
import { useAppSelector } from '../../../state/hooks';
import {
  selectBackupDue,
  selectLastExportAt,
  selectUnexportedSince,
} from '../../../state/selectors/backup';

export function LastExport() {
  const at = useAppSelector(selectLastExportAt);
  const since = useAppSelector(selectUnexportedSince);
  const isDue = useAppSelector(selectBackupDue);

  return (
    <Row gap="md">
      {at && !since ? (
        <IconDisc icon="check" tone="success" size={40} />
      ) : (
        <IconDisc
          icon="history"
          tone={isDue ? 'warning' : 'primary'}
          size={40}
        />
      )}
      <Column fill>
        <Text variant="strong">
          {at ? `Last export: ${formatDay(dayOf(at))}` : 'No export yet'}
        </Text>
        {since ? (
          <Text variant="caption" color={isDue ? 'warning' : 'muted'}>
            Unexported changes since {formatDay(since)}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
