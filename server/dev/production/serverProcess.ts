import {spawn} from 'node:child_process';
import {createHash, createHmac} from 'node:crypto';
import {once} from 'node:events';
import {open, readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {waitUntil} from './waitUntil.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function deriveSecret(name: string): string {
  return createHash('sha256').update(name).digest('hex');
}

/** Production settings, apart from DATABASE_URL, SMTP_URL and MEDIA_DIRECTORY. */
export const localEnvironment = {
  // As `npm start` sets it.
  MALLOC_ARENA_MAX: '2',
  HOST: '127.0.0.1',
  PUBLIC_URL: 'https://kabidhi.example',
  TRUSTED_PROXIES: 'none',
  JWT_SECRET: deriveSecret('JWT_SECRET'),
  HASH_SECRET: deriveSecret('HASH_SECRET'),
  ENCRYPTION_KEY: deriveSecret('ENCRYPTION_KEY'),
  SMS_WEBHOOK_SECRET: deriveSecret('SMS_WEBHOOK_SECRET'),
  PAYMENT_WEBHOOK_SECRET: deriveSecret('PAYMENT_WEBHOOK_SECRET'),
  SMS_REPLY_NUMBER: '15055',
  OPERATOR_NAME: 'Example Operator Ltd',
  SUPPORT_CONTACT: 'support@kabidhi.example',
  SMS_FROM_ADDRESS: 'sms@kabidhi.example',
  SMS_RECIPIENT_TEMPLATE: '{digits}@sms.example',
  // fetch refuses port 1 without connecting.
  PAYMENT_GATEWAY_URL: 'http://127.0.0.1:1',
  PAYMENT_GATEWAY_TOKEN: 'token',
  MEDIA_STORAGE: 'disk',
};

/** An access token that a server with `localEnvironment` accepts for an hour. */
export function createAccessToken(sellerId: string): string {
  const content = [
    {alg: 'HS256', typ: 'JWT'},
    {sub: sellerId, exp: Math.floor(Date.now() / 1000) + 3600},
  ]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = createHmac('sha256', localEnvironment.JWT_SECRET).update(content);
  return `${content}.${signature.digest('base64url')}`;
}

interface ProcessOptions {
  port: number;
  environment: Record<string, string>;
  logPath: string;
  command?: [string, ...string[]];
  directory?: string;
}

/** Starts the production build, or `command`, and resolves once /health answers 200. */
export async function startServerProcess(options: ProcessOptions) {
  const {port, environment, logPath, directory = SERVER_DIRECTORY} = options;
  const [program, ...args] = options.command ?? [process.execPath, 'dist/main.js'];
  const logFile = await open(logPath, 'a');
  const child = spawn(program, args, {
    cwd: directory,
    env: {PATH: process.env.PATH, PORT: String(port), ...environment},
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();
  const url = `http://127.0.0.1:${port}`;
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  /** Resolves to the exit code, which is null when the signal ended the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  await waitUntil(`${url} is healthy`, async () => {
    if (!isRunning()) throw new Error(`The server exited: ${await readFile(logPath, 'utf8')}`);
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }).catch(async error => {
    await stop('SIGKILL');
    throw error;
  });
  return {url, pid: child.pid, isRunning, stop};
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
