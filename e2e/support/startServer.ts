import {spawn, type ChildProcessByStdio} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {Client} from 'pg';
import {projectDirectory} from './directories';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

async function dropDatabase(databaseName: string) {
  const client = new Client({connectionString: getDatabaseUrl('postgres')});
  await client.connect();
  await client.query(`drop database if exists ${databaseName} with (force)`);
  await client.end();
}

function waitForUrl(server: ChildProcessByStdio<null, Readable, null>): Promise<string> {
  const outputLines: string[] = [];
  return new Promise((resolve, reject) => {
    createInterface({input: server.stdout}).on('line', line => {
      outputLines.push(line);
      const url = /Server:\s+(http\S+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
    server.once('close', exitCode => {
      reject(new Error(`The server exited with code ${exitCode}:\n${outputLines.join('\n')}`));
    });
  });
}

/** Starts the development server on a free port, with an empty database and random PINs. */
export async function startServer() {
  const databaseName = `kabidhi_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kabidhi-e2e-'));
  const server = spawn(process.execPath, ['--import=tsx', 'dev/main.ts'], {
    cwd: path.join(projectDirectory, 'server'),
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      CODE_RESEND_SECONDS: '60',
      DEV_SEED: 'false',
      DEV_RANDOM_OTP: 'true',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  async function stop() {
    server.kill('SIGKILL');
    await exited;
    await dropDatabase(databaseName);
    await rm(mediaDirectory, {recursive: true, force: true});
  }

  try {
    return {url: await waitForUrl(server), databaseUrl: getDatabaseUrl(databaseName), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
