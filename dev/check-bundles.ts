/** Checks the output of `expo export`: both bundles are Hermes bytecode within budget, with nothing from dev/. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_MEGABYTES = 9;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`${directory} contains no Hermes bytecode`);

  const bytecodePath = path.join(directory, bytecodeName);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) throw new Error(`${bytecodePath} contains dev modules: ${devSources.join(', ')}`);
}
