import path from 'node:path';

export const SERVER_PORT = 8731;
export const PREVIEW_PORT = 8732;
/** Set both variables to test against servers that are already running. */
export const SERVER_URL = process.env.E2E_SERVER_URL ?? `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
export const MAIL_DIRECTORY = path.resolve(__dirname, '../../server/.dev/e2e-mail');
export const TIME_ZONE = 'Asia/Shanghai';
