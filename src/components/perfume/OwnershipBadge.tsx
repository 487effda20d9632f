import { OWNERSHIP_NAMES } from '../../domain/records/names';
import type { Ownership } from '../../domain/records/perfume';
import type { Tone } from '../../theme/colors';
import { Badge } from '../ui/Badge';

const TONES: Partial<Record<Ownership, Tone>> = {
  owned: 'success',
  wishlist: 'warning',
  sampled: 'info',
};

export function OwnershipBadge({ ownership }: { ownership: Ownership }) {
  return <Badge label={OWNERSHIP_NAMES[ownership]} tone={TONES[ownership]} />;
}
