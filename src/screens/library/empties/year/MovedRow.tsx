import { BottleArt } from '../../../../components/bottle/BottleArt';
import { useBottleFacts } from '../../../../components/bottle/useBottleFacts';
import { MenuRow } from '../../../../components/ui/MenuRow';

interface Props {
  bottleId: string;
  note: string;
  onPress(): void;
}

export function MovedRow({ bottleId, ...row }: Props) {
  const facts = useBottleFacts(bottleId);
  return (
    facts && (
      <MenuRow
        {...row}
        label={facts.perfume.name}
        endIcon="chevron-right"
        picture={
          <BottleArt
            perfume={facts.perfume}
            kind={facts.bottle.kind}
            level={facts.level.pct}
            height={48}
          />
        }
      />
    )
  );
}
