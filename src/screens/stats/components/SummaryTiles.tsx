import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { usePane } from '../../../components/layout/contexts';
import { Flow } from '../../../components/layout/Flow';
import { useOpenInLibrary } from '../../../components/navigation/useOpenInLibrary';
import { Row } from '../../../components/ui/Stack';
import { Tile } from '../../../components/ui/Tile';
import { formatMoney } from '../../../domain/money/formatMoney';
import { dotted, formatNumber } from '../../../domain/text/wording';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCollectionSummary } from '../../../state/selectors/collectionStats';
import { viewChosen } from '../../../state/slices/librarySlice';
import { allEmptiesShown } from '../../../state/slices/shelfSlice';
import { useFontScale } from '../../../theme/useTypography';

export function SummaryTiles() {
  const dispatch = useAppDispatch();
  const openInLibrary = useOpenInLibrary();
  const { owned, emptied, spent, unpriced, averageRating } = useAppSelector(
    selectCollectionSummary,
  );
  const [mainSpend = 'No prices', ...otherSpend] = spent.map(
    ({ amount, currency }) => formatMoney(amount, currency),
  );

  function openEmpties() {
    dispatch(allEmptiesShown());
    dispatch(viewChosen('empties'));
    openInLibrary('Home');
  }

  return (
    <Flow>
      <Pair>
        <Tile
          label="Owned"
          value={formatNumber(owned)}
          icon="bottle-tonic-outline"
          tone="primary"
        />
        <Tile
          label="Emptied bottles"
          value={formatNumber(emptied)}
          icon="check-decagram-outline"
          tone="warning"
          onPress={openEmpties}
        />
      </Pair>
      <Pair>
        <Tile
          label="Spent"
          value={mainSpend}
          note={[
            dotted(...otherSpend),
            unpriced > 0 && `${formatNumber(unpriced)} without a price`,
          ]
            .filter(Boolean)
            .join('\n')}
          icon="wallet-outline"
          tone="success"
        />
        <Tile
          label="Average rating"
          value={averageRating ? formatNumber(averageRating) : 'No ratings'}
          icon="star-outline"
          tone="info"
        />
      </Pair>
    </Flow>
  );
}

const NARROWEST_PAIR = 248;

function Pair(props: PropsWithChildren) {
  // Only a row that cannot wrap stretches its tiles to the height of the next pair.
  const wrap = usePane().contentWidth < NARROWEST_PAIR * useFontScale();
  return (
    <Row wrap={wrap} gap="md" align="stretch" style={styles.pair} {...props} />
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1 },
});
