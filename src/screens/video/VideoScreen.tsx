import { useLayoutEffect } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { TwoPart } from '../../components/layout/TwoPart';
import { useParams } from '../../components/navigation/routes';
import { useAppDispatch } from '../../state/hooks';
import { videoMakerOpened } from '../../state/slices/videoSlice';
import { VideoActions } from './components/VideoActions';
import { VideoControls } from './components/VideoControls';
import { VideoPreview } from './components/VideoPreview';
import { useExportGuard } from './hooks/useExportGuard';

export function VideoScreen() {
  const { perfumeId } = useParams<'Video'>();
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    dispatch(videoMakerOpened(perfumeId));
  }, [dispatch, perfumeId]);
  useExportGuard();

  return (
    <Screen
      header={<StackHeader title="Make video" />}
      footer={<VideoActions />}
    >
      <TwoPart first={<VideoPreview />} second={<VideoControls />} />
    </Screen>
  );
}
