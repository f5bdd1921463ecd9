import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** Prints one line of JSON for each file. Paths are relative to where npm was called. */
export async function printEach(
  paths: string[],
  describe: (bytes: Buffer, name: string) => Promise<object>,
): Promise<void> {
  for (const given of paths) {
    const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', given));
    console.log(JSON.stringify(await describe(bytes, path.basename(given))));
  }
}
