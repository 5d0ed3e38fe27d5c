import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the text of every JavaScript file below `directories`, concatenated. */
export function readSourceFiles(...directories) {
  return directories
    .flatMap(directory =>
      readdirSync(directory, { recursive: true }).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}
