// Fails when the source maps of `npm run export:native` list a file of dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'build/native/_expo/static/js';

/** Returns paths that start at the project root, such as `/src/app.tsx`. */
function listBundledSources(platform: string): string[] {
  const platformDirectory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(platformDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(platformDirectory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  // If the path format changed, the check for /dev/ would pass without testing anything.
  if (!sources.includes('/src/app.tsx'))
    throw new Error(`platform=${platform}: source map lacks /src/app.tsx`);

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`platform=${platform}: bundle contains ${devSources.join(', ')}`);

  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
