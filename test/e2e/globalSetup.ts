import { startPreviewServer } from './previewServer';

export default async function setUpPreview() {
  global.stopPreviewServer = await startPreviewServer();
}
