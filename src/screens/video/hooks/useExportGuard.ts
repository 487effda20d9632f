import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../../components/navigation/routes';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectExportStatus } from '../../../state/slices/videoSlice';
import { cancelExport } from '../../../state/thunks/video';

/** Leaving the screen ends an export, so it asks first. */
export function useExportGuard(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();

  usePreventRemove(
    useAppSelector(selectExportStatus) === 'running',
    async ({ data }) => {
      const stops = await confirm({
        title: 'Stop the export?',
        message: 'The unfinished video will be deleted.',
        confirm: 'Stop',
        cancel: 'Keep going',
        danger: true,
      });
      if (stops) {
        dispatch(cancelExport());
        navigation.dispatch(data.action);
      }
    },
  );
}
