import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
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
          note={dotted(
            ...otherSpend,
            unpriced > 0 && `${formatNumber(unpriced)} without a price`,
          )}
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

function Pair(props: PropsWithChildren) {
  return <Row wrap gap="md" align="stretch" style={styles.pair} {...props} />;
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, alignContent: 'stretch' },
});
