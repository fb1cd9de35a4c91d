/** Runs autolinking and codegen as Gradle and CocoaPods do, without a platform SDK. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import {
  resolveExpoModules,
  resolveReactNativeConfig,
  type ReactNativeConfig,
} from './native/autolinking';
import {
  getPackagePath,
  PLATFORMS,
  PROJECT_ROOT,
  runNodeScript,
  type PlatformName,
} from './native/project';

/** react-native.config.js gives the reason. */
const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function listNativePackages(): string[] {
  return Object.keys(dependencies).filter(name =>
    fs.existsSync(getPackagePath(`${name}/android/build.gradle`)),
  );
}

function checkAutolinking(
  platform: PlatformName,
  config: ReactNativeConfig,
): number {
  const linkedNames = new Set([
    ...Object.keys(config.dependencies),
    ...resolveExpoModules(platform).map(({ packageName }) => packageName),
  ]);
  for (const name of listNativePackages()) {
    const isExpected = platform === 'android' || name !== ANDROID_ONLY_PACKAGE;
    assert.equal(
      linkedNames.has(name),
      isExpected,
      `Expected ${name} ${isExpected ? '' : 'not '}to be linked on ${platform}.`,
    );
  }
  return linkedNames.size;
}

/** Returns the base names of the generated files and directories. */
function runCodegen(
  platform: PlatformName,
  config: ReactNativeConfig,
): string[] {
  const outputDirectory = path.join(PROJECT_ROOT, 'output/codegen', platform);
  const autolinkingDirectory = path.join(
    outputDirectory,
    'build/generated/autolinking',
  );
  const temporaryDirectory = path.join(outputDirectory, 'tmp');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(autolinkingDirectory, { recursive: true });
  fs.mkdirSync(temporaryDirectory);
  // Codegen reads the list of libraries from this file.
  fs.writeFileSync(
    path.join(autolinkingDirectory, 'autolinking.json'),
    JSON.stringify(config),
  );
  runNodeScript(
    getPackagePath('react-native/scripts/generate-codegen-artifacts.js'),
    [
      `--path=${PROJECT_ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Otherwise the core specification is written into node_modules.
      '--forceOutputPath',
    ],
    { TMPDIR: temporaryDirectory },
  );
  fs.rmSync(temporaryDirectory, { recursive: true });
  return fs
    .readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map(file => path.parse(file).name);
}

function checkCodegen(
  platform: PlatformName,
  config: ReactNativeConfig,
): number {
  const generatedNames = runCodegen(platform, config);
  const specificationNames: string[] = Object.values(config.dependencies)
    .map(({ root }) => require(path.join(root, 'package.json')).codegenConfig)
    .filter(
      codegenConfig => codegenConfig && !codegenConfig.includesGeneratedCode,
    )
    .map(codegenConfig => codegenConfig.name);
  for (const name of specificationNames) {
    assert.ok(
      generatedNames.includes(name),
      `Codegen generated nothing for ${name} on ${platform}.`,
    );
  }
  return specificationNames.length;
}

for (const platform of PLATFORMS) {
  const config = resolveReactNativeConfig(platform);
  const packageCount = checkAutolinking(platform, config);
  const specificationCount = checkCodegen(platform, config);
  console.log(
    `${platform}: ${packageCount} packages linked, ${specificationCount} specifications generated`,
  );
}
