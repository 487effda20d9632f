import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { connectChatExtractor } from './chatExtractor';
import { DateTimeDialog } from './DateTimeDialog';
import { display } from './display';
import { documents } from './documents';
import { loadDrawingFonts } from './drawingFonts';
import { exportFolder } from './exportFolder';
import { Gradient } from './Gradient';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { online } from './online';
import { region } from './region';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { videoEncoder } from './videoEncoder';

export const deviceServices: Services = {
  // Unlike the default export, a named store writes all of a `setMany` or none.
  storage: createAsyncStorage('lastdrop'),
  secrets,
  documents,
  exportFolder,
  sharing,
  videoEncoder,
  display,
  region,
  online,
  clipboard: { copy: async text => Clipboard.setString(text) },
  connectExtractor: connectChatExtractor,
  loadDrawingFonts,
  Gradient,
  DateTimePicker:
    Platform.OS === 'android' ? DateTimeDialog : InlineDateTimePicker,
};
