// Builds the iOS and Android release bundles, and reads their source maps to
// confirm that they hold no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const APP_SOURCE = /^(src\/|index\.js$|app\.json$|__prelude__$|require-)/;
const PREVIEW_PACKAGE =
  /^node_modules\/(react-native-web|react-dom|@sqlite\.org|better-sqlite3)\//;

function buildBundle(platform: string, bundlePath: string): void {
  const args = [
    ['react-native', 'bundle'],
    ['--platform', platform],
    ['--dev', 'false'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
    ['--assets-dest', path.join(OUTPUT_DIRECTORY, platform)],
  ];
  execFileSync('npx', args.flat(), { stdio: 'inherit' });
}

function listSources(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

function isReleaseSource(source: string): boolean {
  return source.startsWith('node_modules/')
    ? !PREVIEW_PACKAGE.test(source)
    : APP_SOURCE.test(source);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  const sources = listSources(bundlePath);
  const unexpectedSources = sources.filter(source => !isReleaseSource(source));
  if (unexpectedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code:\n${unexpectedSources.join(
        '\n',
      )}`,
    );
  }
  const sizeKb = Math.round(statSync(bundlePath).size / 1024);
  console.log(
    `${platform}: ${sizeKb} KB, ${sources.length} modules, none from dev/ or test/`,
  );
}
