import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/spacing';
import { useColors } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  tone: keyof typeof ICONS;
  message: string;
}

/** A message in the flow of a screen or sheet. */
export function Notice({ tone, message }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={ICONS[tone]} size={19} color={tone} />
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        variant="detail"
        color={tone}
      >
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
});
