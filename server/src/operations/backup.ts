import {
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {hasCode} from '@running-q/contract';
import Database from 'better-sqlite3';
import {ImageFiles, type Folder} from '../images/files';
import {keysInUse} from '../images/lifecycle';
import {databaseIn} from '../paths';
import {Reader} from '../store/connection';

/** Identity photos are never backed up. */
const KINDS = ['questions', 'thumbnails'] as const;

const imageKeysOf = (databaseFile: string) => {
  const database = new Database(databaseFile, {readonly: true});
  try {
    return keysInUse(new Reader(database), 'questions');
  } finally {
    database.close();
  }
};

const readIfThere = (files: ImageFiles, folder: Folder, key: string) =>
  files.read(folder, key).catch(error => {
    if (!hasCode(error, 'not_found')) {
      throw error;
    }
  });

/** Returns the paths of any that were lost already, which are no reason to go without a backup. */
const copyImages = async (from: ImageFiles, to: ImageFiles, keys: string[]) => {
  const missing: string[] = [];
  to.makeFolders(KINDS);
  for (const kind of KINDS) {
    for (const key of keys) {
      const jpeg =
        (await readIfThere(from, `${kind}/incoming`, key)) ??
        (await readIfThere(from, kind, key));
      if (jpeg) {
        await to.stage(kind, key, jpeg);
        to.keep(kind, key);
      } else {
        missing.push(from.path(kind, key));
      }
    }
  }
  return missing;
};

/**
 * Copies the store as it is at one moment into a new or empty directory. A question's image never changes
 * or goes, so it can follow the snapshot. The database gets its name last: a copy cut short is no store.
 */
export const backUp = async (
  db: Reader,
  files: ImageFiles,
  directory: string,
) => {
  mkdirSync(directory, {recursive: true});
  if (readdirSync(directory).length > 0) {
    throw new Error(
      `${directory} is not empty, and a backup never overwrites. Name a new directory.`,
    );
  }
  const snapshot = `${databaseIn(directory)}.partial`;
  // Of two backups started into one directory, only one gets past this line.
  writeFileSync(snapshot, '', {flag: 'wx'});
  try {
    db.database.prepare('VACUUM INTO ?').run(snapshot);
    const missing = await copyImages(
      files,
      new ImageFiles(directory),
      imageKeysOf(snapshot),
    );
    renameSync(snapshot, databaseIn(directory));
    return {missing};
  } catch (error) {
    for (const name of readdirSync(directory)) {
      rmSync(join(directory, name), {recursive: true});
    }
    throw error;
  }
};
