import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './settings';

type Platform = 'android' | 'ios';

const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data/bundles');
const API_URL = 'https://guide.example.org';
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

// Firebase is linked only with its configuration file, and the barcode scanner only on Android.
const OPTIONAL_PACKAGES: Record<Platform, RegExp> = {
  android: /^@react-native-firebase\//,
  ios: /^@react-native-firebase\/|barcode-scanner$/,
};

function runTool(command: string, toolArguments: string[]): string {
  return execFileSync(command, toolArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function checkAutolinking(platform: Platform): void {
  const readConfig = (command: string, target: string) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--json', '--platform', target]));
  const libraries = Object.keys(readConfig('react-native-config', platform).dependencies);
  const expoModules = readConfig('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
    (module: { packageName: string }) => module.packageName,
  );
  const manifest = JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, 'package.json'), 'utf8'));

  const unlinkedPackages = Object.keys(manifest.dependencies).filter(name => {
    const nativeDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules', name, platform);
    const hasNativeCode = statSync(nativeDirectory, { throwIfNoEntry: false });
    const isLinked = libraries.includes(name) || expoModules.includes(name);
    return hasNativeCode && !isLinked && !OPTIONAL_PACKAGES[platform].test(name);
  });
  assert.deepEqual(unlinkedPackages, [], `Packages with ${platform} code are not autolinked`);
}

function checkBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  // The same command as in the Gradle and Xcode release builds.
  runTool('expo', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(MOBILE_DIRECTORY, 'index.js')],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const ownSources = sources.filter(source => !source.includes('node_modules'));
  const devSources = ownSources.filter(source =>
    /^\/?dev\//.test(source.replace(REPOSITORY_DIRECTORY, '')),
  );
  assert(
    ownSources.some(source => source.endsWith('App.tsx')),
    'The source map lacks App.tsx',
  );
  assert.deepEqual(devSources, [], `The ${platform} bundle contains files from dev/`);
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), 'EXPO_PUBLIC_API_URL is not inlined');

  runTool(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  const sizeMb = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkBundle(platform);
}
