import { Row } from '../../../components/ui/Stack';
import { Tile } from '../../../components/ui/Tile';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { pricePerMl } from '../../../domain/bottles/figures';
import { formatCostPerWear } from '../../../domain/bottles/wording';
import { formatMoney } from '../../../domain/money/formatMoney';
import { formatNumber } from '../../../domain/text/wording';
import { formatDay } from '../../../domain/time/format';

/** Only the figures that are known get a tile. */
export function FigureTiles(facts: BottleFacts) {
  const { bottle, wears, backups } = facts;
  const { acquiredOn, openedOn, price, currency, source } = bottle;
  const cost = formatCostPerWear(facts);
  const perMl = pricePerMl(bottle);

  return (
    <Row wrap gap="md" align="stretch">
      <Tile
        label="Wears"
        value={wears > 0 ? formatNumber(wears) : 'None logged'}
        icon="spray"
        tone="primary"
      />
      {cost && (
        <Tile
          label="Cost per wear"
          value={cost}
          icon="tag-outline"
          tone="success"
        />
      )}
      {openedOn && (
        <Tile
          label="Opened"
          value={formatDay(openedOn)}
          icon="calendar-start"
          tone="warning"
        />
      )}
      {backups > 0 && (
        <Tile
          label="Sealed backups"
          value={formatNumber(backups)}
          icon="package-variant-closed"
          tone="info"
        />
      )}
      {price !== undefined && (
        <Tile
          label="Paid"
          value={price === 0 ? 'A gift' : formatMoney(price, currency)}
          note={perMl ? `${formatMoney(perMl, currency)} per ml` : undefined}
          icon="wallet-outline"
          tone="success"
        />
      )}
      {acquiredOn || source ? (
        <Tile
          label="Acquired"
          value={acquiredOn ? formatDay(acquiredOn) : 'No date'}
          note={source}
          icon="shopping-outline"
          tone="primary"
        />
      ) : null}
    </Row>
  );
}
