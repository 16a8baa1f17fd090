import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const ANDROID_BUDGET_BYTES = 5_395_468;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const FORBIDDEN_SOURCE = /^(dev|e2e|server|test)\/|node_modules\/(react-native-web|react-dom)\//;

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, '.cache/bundle');

function runCommand(command: string, commandArguments: string[]) {
  execFileSync(command, commandArguments, {cwd: projectDirectory, stdio: 'inherit'});
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources
    .map(source => path.relative(projectDirectory, source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
}

/** Builds the release bundle, compiles it with Hermes and returns the bytecode's size. */
function buildBytecode(platform: 'android' | 'ios'): number {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const forbiddenSources = findForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);
  }

  const hermesDirectory = HERMES_DIRECTORIES[process.platform];
  const compilerPath = `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`;
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

mkdirSync(outputDirectory, {recursive: true});
const byteCounts = {android: buildBytecode('android'), ios: buildBytecode('ios')};
for (const [platform, byteCount] of Object.entries(byteCounts)) {
  console.log(`${platform} Hermes bytecode: ${byteCount.toLocaleString('en')} bytes`);
}
if (byteCounts.android >= ANDROID_BUDGET_BYTES) {
  throw new Error(
    `The Android bytecode must be under ${ANDROID_BUDGET_BYTES.toLocaleString('en')} bytes`,
  );
}
