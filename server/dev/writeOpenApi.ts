import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {buildApp} from '../src/app.ts';
import {loadDevConfig} from './devConfig.ts';
import {createDevDependencies} from './devDependencies.ts';

const app = await buildApp(
  createDevDependencies({config: loadDevConfig(), mediaDirectory: tmpdir()}),
);
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
