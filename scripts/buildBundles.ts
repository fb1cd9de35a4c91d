/** Builds the release bytecode as Gradle and Xcode do, without a platform SDK. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { listBundleErrors } from './native/bundleRules';
import {
  getPackagePath,
  PLATFORMS,
  PROJECT_ROOT,
  runNodeScript,
  type PlatformName,
} from './native/project';

const HERMESC_PATH = getPackagePath(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

/** Returns the paths of the modules in the bundle. */
function buildJavaScript(platform: PlatformName, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runNodeScript(getPackagePath('expo/bin/cli'), [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_ROOT, 'output/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const sources = buildJavaScript(platform, bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`,
  );
  for (const error of listBundleErrors(sources, byteCount)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
