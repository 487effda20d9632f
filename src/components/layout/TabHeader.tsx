import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { columnsIn, type Pane } from '../../domain/layout/pane';
import { space, TOUCH_TARGET } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';
import { Column, Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { usePane } from './contexts';
import { marginsOf } from './paneStyles';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

interface Arrangement {
  titled: boolean;
  line: ViewStyle;
  lead: ViewStyle;
  choices: ViewStyle;
}

const NARROWEST_HALF = 274;
const ROOM_FOR_CHOICES_AND_ACTIONS = 324;

// In a low pane the choices take the title's place. The tab still names the screen.
const UNTITLED: Arrangement = {
  titled: false,
  line: { flexDirection: 'row-reverse', columnGap: space.sm },
  lead: {},
  choices: { flex: 1 },
};

function arrange(
  pane: Pane,
  fontScale: number,
  hasChoices: boolean,
): Arrangement {
  const {
    widths: [first, second],
    gap,
  } = columnsIn(pane, {
    narrowest: NARROWEST_HALF * fontScale,
    most: 2,
    gap: space.md,
  });

  return hasChoices &&
    !second &&
    pane.short &&
    pane.contentWidth >= ROOM_FOR_CHOICES_AND_ACTIONS * fontScale
    ? UNTITLED
    : {
        titled: true,
        line: { columnGap: gap },
        lead: { width: first },
        choices: { width: second ?? first },
      };
}

/** A tab's title. The child, a `Segmented`, moves up beside it where there is room. */
export function TabHeader({
  title,
  subtitle,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const pane = usePane();
  const { titled, line, lead, choices } = arrange(
    pane,
    useFontScale(),
    Boolean(children),
  );
  const rowGap = pane.short ? space.xs : space.md;
  const breathing = { rowGap, paddingTop: pane.padding.top + rowGap };

  return (
    <Row wrap style={[styles.header, marginsOf(pane), breathing, line]}>
      <Row gap="sm" style={lead}>
        {titled && (
          <Column fill justify="center" style={styles.title}>
            <Heading
              level={1}
              variant={pane.short ? 'title' : 'display'}
              maxScale={1.5}
            >
              {title}
            </Heading>
            {subtitle && !pane.short ? (
              <Text variant="detail" color="muted" maxScale={1.5}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
        )}
        {actions}
      </Row>
      {children ? <View style={choices}>{children}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  title: { minHeight: TOUCH_TARGET },
});
