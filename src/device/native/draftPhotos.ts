import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import type {DraftPhotos} from '../types';
import {DRAFT_DIRECTORY, removeIfPresent, toFileUri} from './fileSystem';

const getPath = (fileName: string) => `${DRAFT_DIRECTORY}/${fileName}`;

export const draftPhotos: DraftPhotos = {
  async save(uri) {
    const fileName = `${createUuid()}.jpg`;
    await mkdir(DRAFT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await copyFile(uri, getPath(fileName));
    return fileName;
  },
  getUri: fileName => toFileUri(getPath(fileName)),
  remove: fileName => removeIfPresent(getPath(fileName)),
};
