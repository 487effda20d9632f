import type { ReactElement } from 'react';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { useOpenPerfume, type OpenPerfume } from './useOpenPerfume';

/** Opens a sheet that closes when one of its perfumes is opened. */
export function usePerfumesSheet() {
  const open = useOpenOverlay();
  const openPerfume = useOpenPerfume();

  return (sheet: (onOpen: OpenPerfume) => ReactElement) => {
    const close = open(
      sheet(perfumeId => {
        close();
        openPerfume(perfumeId);
      }),
    );
  };
}
