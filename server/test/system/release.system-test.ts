import {randomUUID} from 'node:crypto';
import {cp, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing} from '../../dev/databaseAdmin.ts';
import {createUploadForm, sendRequest} from '../../dev/production/httpClient.ts';
import {getPostgresToolPath, runProgram} from '../../dev/production/postgresCluster.ts';
import {SERVER_DIRECTORY} from '../../dev/production/serverProcess.ts';
import {waitUntil} from '../../dev/production/waitUntil.ts';
import {createImage} from '../support/uploads.ts';
import {startSystemResources} from './systemResources.ts';

const SELLER_PHONE = '+255712000001';
const CARRIER_PHONE = '+255713333560';

const {directory, cluster, smsGateway, environment, logPath, startServer} =
  await startSystemResources();
const releaseDirectory = join(directory, 'release');

function runNpm(args, settings = {}) {
  const env = {...process.env, NODE_ENV: undefined, DATABASE_URL: undefined, ...settings};
  return runProgram('npm', ['--silent', ...args], {cwd: releaseDirectory, env});
}

function startRelease(serverNumber, settings = {}) {
  const options = {command: ['npm', '--silent', 'start'], directory: releaseDirectory};
  return startServer(serverNumber, {...options, environment: settings});
}

/** Builds the committed server without its development directories, and configures it by .env. */
beforeAll(async () => {
  const archivePath = join(directory, 'release.tar');
  await runProgram('git', ['archive', `--output=${archivePath}`, 'HEAD'], {cwd: SERVER_DIRECTORY});
  await mkdir(releaseDirectory);
  await runProgram('tar', ['--extract', `--file=${archivePath}`], {cwd: releaseDirectory});
  const remove = name => rm(join(releaseDirectory, name), {recursive: true});
  await Promise.all(['dev', 'test', 'bench'].map(remove));
  await runNpm(['ci', '--no-audit']);
  await runNpm(['run', 'build']);
  await runNpm(['ci', '--no-audit', '--omit=dev']);
  await remove('src');
  const lines = Object.entries(environment).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(join(releaseDirectory, '.env'), lines.join(''));
});

test.each([
  [{JWT_SECRET: 'a'.repeat(32)}, 'JWT_SECRET has fewer than 10 distinct characters.'],
  [{DATABASE_URL: cluster.getUrl('missing')}, 'Check that it is running and that DATABASE_URL'],
  [{DATABASE_URL: cluster.getUrl('postgres')}, 'Run `npm run migrate`.'],
])('npm start with %o exits with 1 and says why', async (settings, message) => {
  await expect(runNpm(['start'], settings)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

describe('after npm run migrate and npm start', () => {
  let server;
  let token;
  const get = (path, {url} = server) => sendRequest('GET', `${url}${path}`, {token});
  const post = (path, body, {url} = server) => sendRequest('POST', `${url}${path}`, {token, body});

  async function uploadPhoto() {
    return (await post('/media', createUploadForm(await createImage().jpeg().toBuffer()))).body.key;
  }

  let parcel;

  beforeAll(async () => {
    await runNpm(['run', 'migrate']);
    server = await startRelease(1);
    await post('/auth/code', {phone: SELLER_PHONE});
    const code = smsGateway.readOtp(SELLER_PHONE);
    token = (await post('/auth/verify', {phone: SELLER_PHONE, code})).body.accessToken;
    const profile = {displayName: 'Neema Fashion', handle: 'neema', city: 'Arusha'};
    await sendRequest('PATCH', `${server.url}/me`, {token, body: profile});
    const response = await post('/parcels', {
      id: randomUUID(),
      description: 'Running shoes',
      photoKeys: [await uploadPhoto()],
      buyerPhone: '0754 111 218',
      carrierPhone: CARRIER_PHONE,
      declaredValueTzs: 145_000,
      destinationCity: 'Mwanza',
      mode: 'carrier',
    });
    parcel = response.body;
  });

  test('the public pages and the console open, and the development routes do not', async () => {
    const paths = ['/', `/p/${parcel.code}`, '/s/neema', '/privacy', '/social-preview.png'];

    for (const path of [...paths, '/staff/sign-in']) expect((await get(path)).status).toBe(200);
    for (const path of ['/dev', '/dev/sms']) expect((await get(path)).status).toBe(404);
  });

  test('the proof embeds its fonts', async () => {
    const {body} = await get(`/parcels/${parcel.id}/proof`);

    expect(body).toMatch(/^%PDF-.*\+Inter-Bold/s);
  });

  test('npm run staff creates a reviewer', async () => {
    const creation = runNpm(['run', 'staff', '--', 'create', 'asha', '0712000002']);
    creation.child.stdin.end('a long enough password\n');
    await creation;

    const {stdout} = await runNpm(['run', 'staff', '--', 'list']);

    expect(stdout).toBe('asha\t0712 000 002\tactive\n');
  });

  test('a backup restored to a new database and directory serves the same photo', async () => {
    const dumpPath = join(directory, 'kabidhi.dump');
    const restored = {
      DATABASE_URL: cluster.getUrl('restored'),
      MEDIA_DIRECTORY: join(directory, 'restored-media'),
    };
    const dumpOptions = ['--format=custom', `--file=${dumpPath}`, environment.DATABASE_URL];
    await runProgram(await getPostgresToolPath('pg_dump'), dumpOptions);
    await cp(environment.MEDIA_DIRECTORY, restored.MEDIA_DIRECTORY, {recursive: true});

    await createDatabaseIfMissing(restored.DATABASE_URL);
    const restoreOptions = ['--no-owner', `--dbname=${restored.DATABASE_URL}`, dumpPath];
    await runProgram(await getPostgresToolPath('pg_restore'), restoreOptions);
    const restoredServer = await startRelease(2, restored);

    const {url} = (await get(`/media/${parcel.photoKeys[0]}/url`, restoredServer)).body;
    const photoPath = url.replace(environment.PUBLIC_URL, '');
    const restoredPhoto = await get(photoPath, restoredServer);
    expect(restoredPhoto).toMatchObject({status: 200, bytes: (await get(photoPath)).bytes});
    expect((await get(`/parcels/${parcel.id}`, restoredServer)).body).toEqual(parcel);
  });

  test('SIGTERM lets a running request finish, and the process then exits with 0', async () => {
    const stoppingServer = await startRelease(3);
    const heldMessages = smsGateway.startHolding({includesOtps: true});
    onTestFinished(smsGateway.stopHolding);
    const path = `/parcels/${parcel.id}/pin/send`;
    const pendingResponse = post(path, {purpose: 'pickup'}, stoppingServer);
    const {accept} = await waitUntil('the request is running', () => heldMessages[0]);

    const exitCode = stoppingServer.stop('SIGTERM');
    await waitUntil('the shutdown has begun', async () =>
      (await readFile(logPath, 'utf8')).includes('Shutting down'),
    );
    accept();

    expect(await pendingResponse).toMatchObject({status: 200, body: {state: 'sent'}});
    expect(await exitCode).toBe(0);
  });
});
