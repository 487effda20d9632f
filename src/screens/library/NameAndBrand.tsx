import { Text } from '../../components/ui/Text';
import type { Perfume } from '../../domain/records/perfume';

export function NameAndBrand({ perfume }: { perfume: Perfume }) {
  return (
    <>
      <Text variant="name">{perfume.name}</Text>
      {perfume.brand ? (
        <Text variant="detail" color="muted">
          {perfume.brand}
        </Text>
      ) : null}
    </>
  );
}
