import { useOpenOverlay } from '../../../components/overlays/contexts';
import { withUndoToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { hasBottomedOut } from '../../../domain/bottles/estimate';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { levelBeforeEmpty } from '../../../domain/bottles/level';
import { FINISHED_QUESTION } from '../../../domain/bottles/wording';
import { useAppDispatch } from '../../../state/hooks';
import {
  markEmpty,
  reopenBottle,
  takeBack,
} from '../../../state/thunks/bottles';
import { LevelSheet } from './LevelSheet';

/** Where the slider starts when all we know is that something is left. */
const A_LITTLE = 10;

export function LevelActions({ bottle, perfume, level, onHand }: BottleFacts) {
  const dispatch = useAppDispatch();
  const open = useOpenOverlay();

  const askLevel = (from: number) =>
    open(<LevelSheet bottle={bottle} perfume={perfume} from={from} />);
  const finish = () => dispatch(markEmpty(bottle.id));
  const reopen = () =>
    levelBeforeEmpty(bottle)
      ? dispatch(withUndoToast('Back in use', reopenBottle(bottle.id)))
      : askLevel(A_LITTLE);

  if (bottle.status === 'empty') {
    return (
      <Button look="tonal" icon="restore" label="Reopen" onPress={reopen} />
    );
  }
  if (bottle.parted) {
    return (
      <Button
        look="tonal"
        icon="restore"
        label="Take back"
        onPress={() =>
          dispatch(withUndoToast('Taken back', takeBack(bottle.id)))
        }
      />
    );
  }
  if (!onHand) {
    return null;
  }
  return hasBottomedOut(level) ? (
    <>
      <Notice tone="warning" message={FINISHED_QUESTION} />
      <Row wrap gap="sm" align="stretch">
        <Button fill label="Finished" onPress={finish} />
        <Button
          fill
          look="tonal"
          label="Still some left"
          onPress={() => askLevel(A_LITTLE)}
        />
      </Row>
    </>
  ) : (
    <Row wrap gap="sm" align="stretch">
      <Button fill label="Update level" onPress={() => askLevel(level.pct)} />
      <Button fill look="tonal" label="Mark empty" onPress={finish} />
    </Row>
  );
}
