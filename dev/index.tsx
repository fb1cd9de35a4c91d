import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createPreviewControls } from './controls';
import { loadFonts } from './fonts';
import { addPhoneStyles } from './phoneStyles';
import { PreviewPanel } from './PreviewPanel';
import { createPreviewServices } from './services';

/** Wider windows get the panel, with the app in a phone-sized frame. */
const MAX_PHONE_WIDTH = 600;

async function startApp(): Promise<void> {
  addPhoneStyles();
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  window.preview = createPreviewControls(services);
  registerRootComponent(() => <App services={services} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PreviewPanel);
} else {
  startApp();
}
