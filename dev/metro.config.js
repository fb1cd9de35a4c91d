const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-static');

const repositoryRoot = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);

/** Packages whose fonts, weights and WebAssembly the preview loads by URL. */
const SERVED_PACKAGES = [
  '@expo-google-fonts/inter',
  '@react-native-vector-icons/ionicons',
  '@tensorflow/tfjs-backend-wasm',
  '@tesseract.js-data',
  '@vladmandic/face-api',
  'tesseract.js',
  'tesseract.js-core',
  'zxing-wasm',
];
const servePackageFile = serveStatic(path.join(repositoryRoot, 'node_modules'));

/** tesseract.js reads all languages from one directory, but each has its own package. */
function resolveLanguagePath(pathname) {
  return pathname.replace(
    /@tesseract\.js-data\/(\w+)\.traineddata\.gz$/,
    '@tesseract.js-data/$1/4.0.0_best_int/$1.traineddata.gz',
  );
}

// The preview evaluates modules in the same order as the phone.
config.transformer.getTransformOptions =
  require('../metro.config').transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
config.server.enhanceMiddleware = middleware => (request, response, next) => {
  const { pathname } = new URL(request.url, 'http://localhost');
  if (
    !SERVED_PACKAGES.some(name => pathname.startsWith(`/packages/${name}/`))
  ) {
    return middleware(request, response, next);
  }
  request.url = resolveLanguagePath(pathname).slice('/packages'.length);
  return servePackageFile(request, response, next);
};

module.exports = config;
