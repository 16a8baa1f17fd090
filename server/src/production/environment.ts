// Entry points import this module first: React selects its build from NODE_ENV when it loads.
import {existsSync} from 'node:fs';

if (existsSync('.env')) process.loadEnvFile('.env');
process.env.NODE_ENV = 'production';
