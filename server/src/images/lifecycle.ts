import {randomUUID} from 'node:crypto';
import {faultOf} from '../operations/log';
import type {Services} from '../services';
import type {Reader} from '../store/connection';
import {sql} from '../store/sql';
import {IMAGE_KINDS, type ImageKind} from './files';

type Storage = Pick<Services, 'store' | 'files'>;

const selectQuestionImage = sql<1>`SELECT 1 FROM questions WHERE image_key = @key`;
const selectIdentityPhoto = sql<1>`SELECT 1 FROM applications WHERE id_image_key = @key`;

export const isInUse = (db: Reader, kind: ImageKind, key: string) =>
  db.value(kind === 'identity' ? selectIdentityPhoto : selectQuestionImage, {
    key,
  }) === 1;

/** The store alone decides whether a new file stays, after a request as after a crash. */
const settle = ({store, files}: Storage, kind: ImageKind, key: string) =>
  isInUse(store, kind, key)
    ? files.keep(kind, key)
    : files.remove(`${kind}/incoming`, key);

/** Puts images on disk under one new key, and keeps them only if `commit` stores that key. */
export const withImages = async <Result>(
  storage: Storage,
  images: [ImageKind, Buffer][],
  commit: (key: string) => Promise<Result>,
): Promise<Result> => {
  const key = randomUUID();
  try {
    for (const [kind, jpeg] of images) {
      await storage.files.stage(kind, key, jpeg);
    }
    return await commit(key);
  } finally {
    images.forEach(([kind]) => settle(storage, kind, key));
  }
};

/** Deletes each identity photo between the commit that ends its life and the reply. */
export const deleteDiscardedPhotos = ({store, files, log}: Services) =>
  store.onEffect(effect => {
    try {
      if (effect.type === 'identityPhotoDiscarded') {
        files.remove('identity', effect.key);
      }
    } catch (error) {
      log.error(
        {fault: faultOf(error)},
        'identity photo not deleted; the next sweep tries again',
      );
    }
  });

export const deleteStrayIdentityPhotos = ({store, files}: Storage) =>
  files
    .keys('identity')
    .filter(key => !isInUse(store, 'identity', key))
    .forEach(key => files.remove('identity', key));

/** Finishes whatever a crash cut short. Runs before any request. */
export const recoverImages = (storage: Storage) => {
  for (const kind of IMAGE_KINDS) {
    storage.files
      .keys(`${kind}/incoming`)
      .forEach(key => settle(storage, kind, key));
  }
  deleteStrayIdentityPhotos(storage);
};
