/** Runs the steps of a release build that need no Android SDK or Xcode. Writes only to a temporary directory. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-dom', 'node_modules/react-native-web'];
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc' };

const require = createRequire(import.meta.url);
const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'night-patrol-bundles-'));

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    // With both keys, the bundles include the map and crash reporting.
    env: {
      ...process.env,
      API_URL: 'https://api.example.com',
      BUGSNAG_API_KEY: 'unused',
      GOOGLE_MAPS_API_KEY: 'unused',
    },
    maxBuffer: Infinity,
  });
}

function runReactNative(commandArguments) {
  return runCommand('npx', ['react-native', ...commandArguments]);
}

function checkAutolinking(platform) {
  const { dependencies, project } = JSON.parse(runReactNative(['config', '--platform', platform]));
  assert(project[platform], `react-native config found no ${platform} project`);
  const linkedNames = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms[platform],
  );
  assert.equal(
    linkedNames.includes('react-native-vision-camera-barcode-scanner'),
    platform === 'android',
    'react-native-vision-camera-barcode-scanner must be linked on Android only',
  );
  console.log(`${platform}: ${linkedNames.length} native libraries linked`);
}

function checkCodegen(platform) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);
}

function checkBundleSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map((source) => path.relative(projectDirectory, source));
  assert(sourcePaths.includes('src/App.tsx'), `${sourceMapPath} does not list src/App.tsx`);
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => sourcePath.startsWith(`${directory}/`)),
  );
  assert.deepEqual(forbiddenPaths, [], `The bundle holds ${forbiddenPaths.join(', ')}`);
}

function compileBytecode(bundlePath) {
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `assets-${platform}`)}`,
    '--max-workers=2',
  ]);
  checkBundleSources(sourceMapPath);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes)} of JavaScript, ${formatMegabytes(bytecodeBytes)} of bytecode`,
  );
  assert(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
  );
}

try {
  for (const platform of ['android', 'ios']) {
    checkAutolinking(platform);
    checkCodegen(platform);
    checkBundle(platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
