import { View } from 'react-native';
import { useWearSheet } from '../../../components/overlays/useWearSheet';
import { GradientFill } from '../../../components/ui/GradientFill';
import { Icon } from '../../../components/ui/Icon';
import { SpringTouchable } from '../../../components/ui/SpringTouchable';
import { Text } from '../../../components/ui/Text';
import { buttonGradient } from '../../../theme/colors';
import { radius } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';

const LABEL = 'Log wear';

/** The daily action: raised in a notch of the bar, or at the head of the rail. */
export function LogWearButton({ raised }: { raised?: boolean }) {
  const styles = useStyles();
  const openWearSheet = useWearSheet();
  return (
    <SpringTouchable
      aria-label={LABEL}
      onPress={() => openWearSheet()}
      style={[styles.button, raised && styles.raised]}
    >
      <View style={raised && styles.notch}>
        <View style={[styles.face, raised && styles.round]}>
          <GradientFill colors={buttonGradient} />
          <Icon name="spray" size={26} color="onGradient" />
        </View>
      </View>
      <Text variant="tag" color="muted" maxScale={1.2}>
        {LABEL}
      </Text>
    </SpringTouchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 8,
    borderRadius: radius.card,
  },
  raised: { flex: 1, marginTop: -26 },
  notch: {
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  face: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  round: { borderRadius: 26 },
}));
