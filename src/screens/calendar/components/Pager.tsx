import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius, space, TOUCH_TARGET } from '../../../theme/spacing';

interface Props {
  title: string;
  /** Ends "Previous" and "Next". */
  unit: string;
  /** What a tap on the title does. */
  hint: string;
  onTurn(step: 1 | -1): void;
  onPressTitle(): void;
}

export function Pager({ title, unit, hint, onTurn, onPressTitle }: Props) {
  return (
    <Row>
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-left"
        onPress={() => onTurn(-1)}
      />
      <Touchable
        aria-label={title}
        accessibilityHint={hint}
        onPress={onPressTitle}
        style={styles.title}
      >
        <Text
          variant="heading"
          align="center"
          maxScale={1.3}
          aria-live="polite"
        >
          {title}
        </Text>
        <Icon name="menu-down" size={20} color="muted" />
      </Touchable>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-right"
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    borderRadius: radius.control,
  },
});
