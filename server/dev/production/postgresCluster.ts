import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';

export const runProgram = promisify(execFile);

const isRoot = process.getuid?.() === 0;

export async function getPostgresToolPath(name: string): Promise<string> {
  const {stdout} = await runProgram('pg_config', ['--bindir']);
  return join(stdout.trim(), name);
}

/** PostgreSQL refuses to run as root, so root runs it as the user `postgres`. */
async function runPostgresTool(name: string, args: string[]): Promise<void> {
  const path = await getPostgresToolPath(name);
  if (isRoot) await runProgram('runuser', ['--user', 'postgres', '--', path, ...args], {cwd: '/'});
  else await runProgram(path, args);
}

interface ClusterOptions {
  /** Receives the data directory and the log. An existing cluster in it is reused. */
  directory: string;
  port: number;
  settings?: Record<string, string>;
}

/** Starts a private PostgreSQL cluster on loopback. */
export async function startPostgresCluster({directory, port, settings}: ClusterOptions) {
  const dataOption = `--pgdata=${join(directory, 'postgres')}`;
  if (!existsSync(join(directory, 'postgres'))) {
    await mkdir(directory, {recursive: true});
    if (isRoot) await runProgram('chown', ['postgres', directory]);
    const options = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
    await runPostgresTool('initdb', [dataOption, ...options]);
  }
  const serverOptions = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: directory,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  const cluster = {
    getUrl: (databaseName: string) => `postgres://postgres@127.0.0.1:${port}/${databaseName}`,
    start: () =>
      runPostgresTool('pg_ctl', [
        'start',
        dataOption,
        `--log=${join(directory, 'postgres.log')}`,
        `--options=${serverOptions.join(' ')}`,
      ]),
    /** After `immediate`, the next start recovers from the write-ahead log, as after a crash. */
    stop: (mode: 'fast' | 'immediate' = 'fast') =>
      runPostgresTool('pg_ctl', ['stop', dataOption, `--mode=${mode}`, '--timeout=300']),
  };
  await cluster.start();
  return cluster;
}
