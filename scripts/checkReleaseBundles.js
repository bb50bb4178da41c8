/**
 * Builds the release JavaScript bundle of each platform, compiles it with Hermes
 * and fails if it holds development code or a test login, or is too large.
 */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { admin, buyers } = require('../dev/test-logins.json');
const { ROOT_DIRECTORY } = require('./paths');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const API_URL = process.env.KARATLINE_API_URL ?? 'https://api.example.com';
const MAX_BYTECODE_BYTES = 5_000_000;

const DEVELOPMENT_SOURCE =
  /^(dev|e2e|scripts|src\/__tests__)\/|node_modules\/(react-dom|react-native-web)\//;

const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native'),
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      // As in Gradle and Xcode builds, which leave minification to Hermes.
      ...['--dev=false', '--minify=false'],
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, KARATLINE_API_URL: API_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return bundlePath;
};

const checkSources = bundlePath => {
  const sources = JSON.parse(fs.readFileSync(`${bundlePath}.map`)).sources.map(
    source => path.relative(ROOT_DIRECTORY, source),
  );
  assert(sources.includes('src/App.js'), `${bundlePath} lacks src/App.js.`);
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
};

const checkStrings = bundlePath => {
  const bundle = fs.readFileSync(bundlePath, 'utf8');
  assert(bundle.includes(API_URL), `${bundlePath} lacks ${API_URL}.`);
  assert.deepEqual(
    [admin, ...buyers]
      .flatMap(({ email, password }) => [email, password])
      .filter(credential => bundle.includes(credential)),
    [],
  );
};

const measureBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMES_COMPILER_PATH, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
};

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  checkStrings(bundlePath);
  // Hermes publishes no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${platform}: bundled; bytecode not measured on this machine`);
    continue;
  }
  const byteCount = measureBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
}
