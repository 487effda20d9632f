import type { ComponentType } from 'react';
import type { Display } from './display';
import type { ExtractConnection, ExtractService } from './extract';
import type { Documents, ExportFolder, Sharing } from './files';
import type { DrawingFonts } from './fonts';
import type { Region } from './region';
import type { Signal } from './signal';
import type { RowStorage, SecretStore } from './storage';
import type { VideoEncoder } from './videoEncoder';
import type { DateTimePickerProps, GradientProps } from './views';

/** All that the app asks of the device. The entry point hands it to `App`. */
export interface Services {
  storage: RowStorage;
  secrets: SecretStore;
  documents: Documents;
  exportFolder: ExportFolder;
  sharing: Sharing;
  videoEncoder: VideoEncoder;
  display: Display;
  region: Region;
  online: Signal<boolean>;
  clipboard: { copy(text: string): Promise<void> };
  connectExtractor(connection: ExtractConnection): ExtractService;
  loadDrawingFonts(): Promise<DrawingFonts>;
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
