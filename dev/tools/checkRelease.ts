import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads the source maps that `expo export` wrote, and fails if a release holds dev code. */
for (const platform of ['ios', 'android']) {
  const folder = path.join('dist/_expo/static/js', platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
  const sources = maps.flatMap(
    (name) =>
      (JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] }).sources,
  );
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  const strays = ours.filter((source) => /(^|\/)dev\/|\.test\.tsx?$/.test(source));

  if (!ours.some((source) => source.endsWith('src/lib/services.ts'))) {
    throw new Error(`The ${platform} release lacks the device services`);
  }
  if (strays.length > 0) throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  console.log(`${platform}: ${ours.length} of our modules, none from dev/`);
}
