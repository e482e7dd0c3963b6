/** Starts the API, then Expo: for a phone on the same network or, with `--preview`, for a browser on this machine. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { lanNetwork } from 'lan-network';

import { findPython, SERVER_DIRECTORY } from './python';

const API_PORT = 8000;
const POLL_INTERVAL_MS = 300;
const isPreview = process.argv.includes('--preview');
const children: ChildProcess[] = [];

/** Starts a process that ends the others, and this one, when it exits. */
function startChild(command: string, args: string[], cwd?: string, env?: Record<string, string>): void {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  children.push(child);
}

async function assertPortIsFree(): Promise<void> {
  const listener = createServer().listen(API_PORT, '127.0.0.1');
  try {
    await once(listener, 'listening');
    listener.close();
  } catch {
    console.error(`Stop the program that is using port ${API_PORT}; the API needs it.`);
    process.exit(1);
  }
}

async function waitUntilHealthy(): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null))) await delay(POLL_INTERVAL_MS);
}

async function main(): Promise<void> {
  process.on('exit', () => children.forEach((child) => child.kill()));
  process.on('SIGTERM', () => process.exit());

  const python = findPython();
  await assertPortIsFree();
  const host = isPreview ? '127.0.0.1' : '0.0.0.0';
  startChild(python, ['-m', 'dev.serve', '--host', host, '--port', String(API_PORT)], SERVER_DIRECTORY);
  await waitUntilHealthy();

  const serverUrl = `http://${isPreview ? host : (await lanNetwork({ noDhcp: true })).address}:${API_PORT}`;
  console.log(`API: ${serverUrl}`);
  const expoArgs = isPreview ? ['dev/preview', '--web', '--localhost'] : ['--lan'];
  // Offline mode only skips Expo's account and version checks, which fail without internet access.
  const env = { SEAMPORT_SERVER_URL: serverUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  startChild('expo', ['start', ...expoArgs], undefined, env);
}

void main();
