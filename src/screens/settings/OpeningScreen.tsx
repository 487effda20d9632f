import { useEffect, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

const PATIENCE_MS = 1500;

/** Stays blank through an ordinary launch, and speaks up when storage is slow. */
export function OpeningScreen() {
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen narrow>
      <Scroll>
        <Column fill justify="center">
          <Text role="status" variant="quote" color="muted" align="center">
            {isSlow && 'Opening your journal…'}
          </Text>
        </Column>
      </Scroll>
    </Screen>
  );
}
