export default function tearDownPreview() {
  global.stopPreviewServer();
}
