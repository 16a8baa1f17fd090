// Entry points import this module first: a library can read NODE_ENV when it loads.
import {existsSync} from 'node:fs';

if (existsSync('.env')) process.loadEnvFile('.env');
process.env.NODE_ENV = 'production';
