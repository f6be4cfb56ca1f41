import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Checks the source maps that `npm run export` wrote.

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const TOOLING_SOURCE = /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

function readContentBySource(platform: string): Map<string, string | undefined> {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourceMaps = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as SourceMap,
    );
  return new Map(
    sourceMaps.flatMap(({ sources, sourcesContent }) =>
      sources.map((source, index) => [source, sourcesContent[index]] as const),
    ),
  );
}

for (const platform of ['android', 'ios']) {
  const contentBySource = readContentBySource(platform);
  // NativeWind empties this file whenever another process loads a Metro configuration.
  const styleSource = `/node_modules/react-native-css-interop/.cache/${platform}.js`;
  if (!contentBySource.get(styleSource)) {
    throw new Error(`The ${platform} bundle has no styles: ${styleSource} is missing or empty`);
  }
  const toolingSources = [...contentBySource.keys()].filter((source) =>
    TOOLING_SOURCE.test(source),
  );
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${contentBySource.size} modules, none from dev/, test/, bench/ or scripts/`,
  );
}
