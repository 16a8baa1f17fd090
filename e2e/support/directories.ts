import path from 'node:path';

export const projectDirectory = path.resolve(__dirname, '../..');
export const previewDirectory = path.join(projectDirectory, '.cache/preview');
export const screenshotsDirectory = path.join(projectDirectory, 'screenshots');
