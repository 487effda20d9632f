import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import {
  LayoutContext,
  PaneContext,
  useLayout,
} from '../../components/layout/contexts';
import { CrashBoundary } from '../../components/layout/CrashBoundary';
import { placedAt } from '../../components/layout/paneStyles';
import { Dormant } from './Dormant';

/** A hidden tab keeps the layout that it last had, and reflows once when it returns. */
export function TabScene({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  const current = useLayout();
  const [layout, setLayout] = useState(current);
  if (focused && layout !== current) {
    setLayout(current);
  }

  return (
    <Dormant when={!focused} style={placedAt(layout.tabs)}>
      <LayoutContext value={layout}>
        <PaneContext value={layout.tabs}>
          <CrashBoundary>{children}</CrashBoundary>
        </PaneContext>
      </LayoutContext>
    </Dormant>
  );
}
