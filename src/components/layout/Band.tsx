import type { ViewProps } from 'react-native';
import { clearOfHinge } from '../../domain/layout/pane';
import { Column } from '../ui/Stack';
import { usePane } from './contexts';
import { marginsOf } from './paneStyles';

/** A fixed strip of a screen, within its margins and clear of a hinge. */
export function Band({ style, ...props }: ViewProps) {
  const margins = marginsOf(clearOfHinge(usePane()));
  return <Column gap="md" style={[margins, style]} {...props} />;
}
