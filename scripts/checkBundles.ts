import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Reads the source maps that `npm run export` wrote, and fails if a bundle holds tooling code.

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const TOOLING_SOURCE = /^\/?(dev|test|bench|scripts)\/|^\/?src\/.*\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as {
        sources: string[];
      };
      return sourceMap.sources;
    });
}

for (const platform of ['android', 'ios']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or scripts/`);
}
