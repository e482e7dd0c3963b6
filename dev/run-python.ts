/** Runs the server's Python in server/ with the given arguments, for npm scripts. */
import { spawnSync } from 'node:child_process';

import { findPython, SERVER_DIRECTORY } from './python';

const { status } = spawnSync(findPython(), process.argv.slice(2), { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
process.exit(status ?? 1);
