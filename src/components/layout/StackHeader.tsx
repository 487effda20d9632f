import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { headerGradient } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/spacing';
import { BesideListContext } from '../navigation/selection';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { Band } from './Band';
import { usePane } from './contexts';

interface Props {
  title?: string;
  subtitle?: string;
  /** Icon buttons with the `onGradient` look. */
  actions?: ReactNode;
}

/** The gradient header of a stacked screen. Children go under its buttons. */
export function StackHeader({
  title,
  subtitle,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const besideList = useContext(BesideListContext);
  const { x, short, padding } = usePane();
  // The status bar has one colour, so the gradient goes under all of it or none.
  const underStatusBar = x === 0;

  return (
    <View
      style={{ [underStatusBar ? 'paddingTop' : 'marginTop']: padding.top }}
    >
      {focused && underStatusBar && <StatusBar barStyle="light-content" />}
      <GradientFill colors={headerGradient} />
      <Band style={short ? styles.slim : styles.tall}>
        <Row style={styles.buttons}>
          <IconButton
            look="onGradient"
            label={besideList ? 'Close' : 'Back'}
            icon={besideList ? 'close' : 'chevron-left'}
            onPress={navigation.goBack}
          />
          <Column fill>
            {title ? (
              <Heading
                level={1}
                variant={short ? 'name' : 'title'}
                color="onGradient"
                align="center"
                maxScale={1.4}
                numberOfLines={2}
              >
                {title}
              </Heading>
            ) : null}
            {subtitle ? (
              <Text
                variant="caption"
                color="onGradient"
                align="center"
                maxScale={1.4}
              >
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
        {children}
      </Band>
    </View>
  );
}

const styles = StyleSheet.create({
  slim: { gap: 0 },
  tall: { gap: 0, paddingVertical: space.sm },
  buttons: { marginHorizontal: -space.md },
  actions: { minWidth: TOUCH_TARGET },
});
