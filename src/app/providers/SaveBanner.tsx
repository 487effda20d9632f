import { Band } from '../../components/layout/Band';
import { usePane } from '../../components/layout/contexts';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { themedStyles } from '../../theme/useTheme';

export const SAVE_BANNER_HEIGHT = 56;

const TITLE = 'Could not save';

/** Lies in the window's top inset, which grows to make room for it. */
export function SaveBanner() {
  const styles = useStyles();
  useAnnouncement(TITLE);
  return (
    <Band
      role="alert"
      style={[styles.banner, { height: usePane().padding.top }]}
    >
      <Row gap="sm" style={styles.line}>
        <Icon name="content-save-alert-outline" color="danger" />
        <Column fill>
          <Text variant="label" color="danger" maxScale={1.2}>
            {TITLE}
          </Text>
          <Text variant="caption" color="danger" maxScale={1}>
            Lastdrop tries again with your next change.
          </Text>
        </Column>
      </Row>
    </Band>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.dangerTint,
  },
  line: { height: SAVE_BANNER_HEIGHT },
}));
