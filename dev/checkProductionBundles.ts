import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android'];
/** Source maps name each module by its path from the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|testing)\//;
const APP_SOURCE = '/src/App.tsx';

function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((filename) => filename.endsWith('.hbc.map'))
    .flatMap((filename) => {
      const sourceMap = JSON.parse(readFileSync(path.join(directory, filename), 'utf8'));
      return sourceMap.sources;
    });
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Without this, a change in the path format would make the check below pass on any bundle.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`No ${platform} Hermes source map lists ${APP_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
