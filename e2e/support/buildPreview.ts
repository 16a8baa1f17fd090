import {execFileSync} from 'node:child_process';
import {previewDirectory, projectDirectory} from './directories';

export default function buildPreview() {
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      '--config=dev/vite.config.mts',
      `--outDir=${previewDirectory}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {cwd: projectDirectory, stdio: 'inherit'},
  );
}
