import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.lock';

/** Returns the interpreter of the server's virtual environment, or exits with the command that creates it. */
export function findPython(): string {
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(python)) {
    console.error(`Install the server's packages first: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return python;
}
