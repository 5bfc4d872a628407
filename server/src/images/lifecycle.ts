import {randomUUID} from 'node:crypto';
import {faultOf} from '../operations/log';
import type {Services} from '../services';
import type {Reader} from '../store/connection';
import {sql} from '../store/sql';
import {IMAGE_KINDS, type ImageFiles, type ImageKind} from './files';

type Storage = Pick<Services, 'store' | 'files' | 'log'>;

const keysIn = (table: string, column: string) => ({
  selectOne: sql<1>`SELECT 1 FROM ${table} WHERE ${column} = @key`,
  selectAll: sql<
    [key: string]
  >`SELECT ${column} FROM ${table} WHERE ${column} NOTNULL`,
});

const QUESTION_KEYS = keysIn('questions', 'image_key');
const KEYS = {
  questions: QUESTION_KEYS,
  thumbnails: QUESTION_KEYS,
  identity: keysIn('applications', 'id_image_key'),
};

const isInUse = (db: Reader, kind: ImageKind, key: string) =>
  db.value(KEYS[kind].selectOne, {key}) === 1;

export const keysInUse = (db: Reader, kind: ImageKind) =>
  db.tuples(KEYS[kind].selectAll).flat();

/** The kept files to which the store has no key. */
export const strayKeys = (db: Reader, files: ImageFiles, kind: ImageKind) =>
  files.keys(kind).filter(key => !isInUse(db, kind, key));

/** By now the store has decided, so a failure here must not change the reply. */
const tidy = ({log}: Storage, work: () => void) => {
  try {
    work();
  } catch (error) {
    log.error({fault: faultOf(error)}, 'image left for the next sweep');
  }
};

/** The store alone decides whether a new file stays, after a request as after a crash. */
const settle = (storage: Storage, kind: ImageKind, key: string) =>
  tidy(storage, () =>
    isInUse(storage.store, kind, key)
      ? storage.files.keep(kind, key)
      : storage.files.remove(`${kind}/incoming`, key),
  );

const deletePhoto = (storage: Storage, key: string) =>
  tidy(storage, () => storage.files.remove('identity', key));

const undecidedKeys = new Set<string>();

/** Puts images on disk under one new key, and keeps them only if `commit` stores that key. */
export const withImages = async <Result>(
  storage: Storage,
  images: [ImageKind, Buffer][],
  commit: (key: string) => Promise<Result>,
): Promise<Result> => {
  const key = randomUUID();
  undecidedKeys.add(key);
  try {
    for (const [kind, jpeg] of images) {
      await storage.files.stage(kind, key, jpeg);
    }
    return await commit(key);
  } finally {
    undecidedKeys.delete(key);
    images.forEach(([kind]) => settle(storage, kind, key));
  }
};

/** Deletes each identity photo between the commit that ends its life and the reply. */
export const deleteDiscardedPhotos = (storage: Storage) =>
  storage.store.onEffect(effect => {
    if (effect.type === 'identityPhotoDiscarded') {
      deletePhoto(storage, effect.key);
    }
  });

/** Finishes whatever a crash or a failing disk cut short. */
export const recoverImages = (storage: Storage) => {
  const {store, files} = storage;
  for (const kind of IMAGE_KINDS) {
    files
      .keys(`${kind}/incoming`)
      .filter(key => !undecidedKeys.has(key))
      .forEach(key => settle(storage, kind, key));
  }
  strayKeys(store, files, 'identity').forEach(key => deletePhoto(storage, key));
};
