// The browser preview's entry point. It passes stand-ins for the phone's adapters to <App>.
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createApi } from '../../src/api/createApi.js';
import { App } from '../../src/App.js';
import { createPreviewDevice } from './createPreviewDevice.js';
import './ignoreSvgWarning.js';
import { Panel } from './Panel.js';

const device = createPreviewDevice();
const api = createApi({
  ...import.meta.env.FIREBASE_CONFIG,
  authPersistence: browserLocalPersistence,
});

// Lets the browser tests and the screenshot scenarios control the fakes.
window.previewDevice = device;

createRoot(document.getElementById('app')).render(
  <App api={api} device={device} />,
);

// index.html shows this page in a frame, beside the panel. Tests and screenshots open it alone.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(<Panel device={device} />);
}
