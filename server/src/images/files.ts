import {existsSync, mkdirSync, readdirSync, renameSync, rmSync} from 'node:fs';
import {open, readFile, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {ApiError} from '@running-q/contract';
import {errorCode} from '../errorCode';

export const IMAGE_KINDS = ['questions', 'thumbnails', 'identity'] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

/** A new file waits in its kind's `incoming` folder until the store has taken or refused it. */
export type Folder = ImageKind | `${ImageKind}/incoming`;

/** The JPEG files under the data directory, readable by their owner alone. */
export class ImageFiles {
  private readonly dataDir: string;

  constructor(dataDir: string) {
    this.dataDir = dataDir;
    for (const kind of IMAGE_KINDS) {
      mkdirSync(join(dataDir, kind, 'incoming'), {
        recursive: true,
        mode: 0o700,
      });
    }
  }

  path(folder: Folder, key: string) {
    return join(this.dataDir, folder, `${key}.jpg`);
  }

  has(folder: Folder, key: string) {
    return existsSync(this.path(folder, key));
  }

  keys(folder: Folder) {
    return readdirSync(join(this.dataDir, folder))
      .filter(name => name.endsWith('.jpg'))
      .map(name => basename(name, '.jpg'));
  }

  read(kind: ImageKind, key: string) {
    return readFile(this.path(kind, key)).catch(error => {
      throw errorCode(error) === 'ENOENT' ? new ApiError('not_found') : error;
    });
  }

  /** Returns once the file and its name would survive a power cut. */
  async stage(kind: ImageKind, key: string, jpeg: Buffer) {
    await writeFile(this.path(`${kind}/incoming`, key), jpeg, {
      mode: 0o600,
      flush: true,
    });
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') {
      const folder = await open(join(this.dataDir, kind, 'incoming'));
      await folder.sync().finally(() => folder.close());
    }
  }

  keep(kind: ImageKind, key: string) {
    renameSync(this.path(`${kind}/incoming`, key), this.path(kind, key));
  }

  remove(folder: Folder, key: string) {
    rmSync(this.path(folder, key), {force: true});
  }
}
