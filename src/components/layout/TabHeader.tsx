import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clearOfHinge } from '../../domain/layout/pane';
import { space, TOUCH_TARGET } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';
import { Column, Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { Band } from './Band';
import { usePane } from './contexts';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

const ONE_LINE_FROM = 560;

/** A tab's title. The child, a `Segmented`, moves up beside it where there is room. */
export function TabHeader({
  title,
  subtitle,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const { short, padding, contentWidth } = clearOfHinge(usePane());
  const oneLine = contentWidth >= ONE_LINE_FROM * useFontScale();
  // In a low, narrow pane the choices take the title's place. The tab still names it.
  const titled = !children || oneLine || !short;
  const gap = short ? 'xs' : 'md';
  const breathing = {
    paddingTop: padding.top + space[gap],
    paddingBottom: space[gap] - space.xs,
  };

  return (
    <Band style={breathing}>
      <Row wrap gap={gap} style={[styles.line, !titled && styles.reversed]}>
        {titled && (
          <Column fill justify="center" style={styles.title}>
            <Heading
              level={1}
              variant={short ? 'title' : 'display'}
              maxScale={1.5}
            >
              {title}
            </Heading>
            {subtitle && !short ? (
              <Text variant="detail" color="muted" maxScale={1.5}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
        )}
        {actions ? <Row gap="sm">{actions}</Row> : null}
        {children ? (
          <Column
            fill={!titled}
            style={titled && (oneLine ? styles.beside : styles.below)}
          >
            {children}
          </Column>
        ) : null}
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  title: { minHeight: TOUCH_TARGET },
  beside: { width: '52%', maxWidth: 480 },
  below: { width: '100%' },
});
