import { useEffect } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { TwoPart } from '../../components/layout/TwoPart';
import { MediaActions } from '../../components/media/MediaActions';
import { PosterPreview } from '../../components/media/PosterPreview';
import { useDrawPng } from '../../components/media/useDrawPng';
import { useParams } from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import { hasPrices } from '../../domain/share/subject';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPoster } from '../../state/selectors/poster';
import { pricesShown, selectLook } from '../../state/slices/shareSlice';
import { writeImage } from '../../state/thunks/share';
import { LookControls } from './components/LookControls';

export function ShareScreen() {
  const { subject } = useParams<'Share'>();
  const { firstWeekday } = useServices().region;
  const dispatch = useAppDispatch();
  const draw = useDrawPng();
  const look = useAppSelector(selectLook);
  const poster = useAppSelector(state =>
    selectPoster(state, subject, firstWeekday),
  );

  useLeaveWhen(!poster);
  // Showing prices once is no leave to show them on the next image.
  useEffect(
    () => () => {
      dispatch(pricesShown(false));
    },
    [dispatch],
  );

  return (
    poster && (
      <Screen
        header={<StackHeader title="Share image" />}
        footer={
          <MediaActions
            getFile={async () =>
              dispatch(writeImage(subject, await draw(poster, look)))
            }
          />
        }
      >
        <TwoPart
          first={<PosterPreview poster={poster} look={look} />}
          second={<LookControls offersPrices={hasPrices(subject)} />}
        />
      </Screen>
    )
  );
}
