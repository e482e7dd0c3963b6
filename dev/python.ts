import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Returns the interpreter of the server's virtual environment, or exits with the command that creates it. */
export function findPython(): string {
  const python = path.join(
    SERVER_DIRECTORY,
    '.venv',
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
  );
  if (!existsSync(python)) {
    console.error(
      'Install the server packages first: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
  return python;
}
