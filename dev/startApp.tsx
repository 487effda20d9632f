import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { online } from '../src/services/device/online';
import type { Services } from '../src/services/services';
import { DateTimePicker } from './services/DateTimePicker';
import { display } from './services/display';
import { documents } from './services/documents';
import { loadDrawingFonts } from './services/drawingFonts';
import { exportFolder } from './services/exportFolder';
import { connectExtractor } from './services/extractor';
import { Gradient } from './services/Gradient';
import { region } from './services/region';
import { sharing } from './services/sharing';
import { openStorage, secrets, storageName } from './services/storage';
import { videoEncoder } from './services/videoEncoder';
import { takeOverFromOtherTabs } from './takeOverFromOtherTabs';

declare global {
  /** Set by a browser test that wants a service to misbehave. */
  var adjustServices: ((services: Services) => Partial<Services>) | undefined;
}

export async function startApp(): Promise<void> {
  const root = createRoot(document.getElementById('root') ?? document.body);
  await takeOverFromOtherTabs(storageName, () =>
    root.render(
      <p className="elsewhere">
        Lastdrop is open in another tab. Reload to use it here.
      </p>,
    ),
  );

  const services: Services = {
    storage: await openStorage(),
    secrets,
    documents,
    exportFolder,
    sharing,
    videoEncoder,
    display,
    region,
    online,
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    connectExtractor,
    loadDrawingFonts,
    Gradient,
    DateTimePicker,
  };

  root.render(
    <App
      services={{ ...services, ...globalThis.adjustServices?.(services) }}
    />,
  );
}
