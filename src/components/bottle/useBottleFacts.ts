import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../state/hooks';
import { selectBottleFacts } from '../../state/selectors/bottles';

/** Undefined once the bottle is deleted. */
export const useBottleFacts = (bottleId: string) =>
  useAppSelector(state => selectBottleFacts(state, bottleId), shallowEqual);
