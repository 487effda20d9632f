import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 32 }: Props) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors()[`${tone}Tint`],
  };
  return (
    <Column align="center" justify="center" style={disc}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </Column>
  );
}
