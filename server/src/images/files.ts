import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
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
  }

  makeFolders(kinds: readonly ImageKind[] = IMAGE_KINDS) {
    for (const kind of kinds) {
      mkdirSync(join(this.dataDir, kind, 'incoming'), {
        recursive: true,
        mode: 0o700,
      });
      // A restored copy may have lost its modes on the way.
      chmodSync(join(this.dataDir, kind), 0o700);
    }
  }

  hasFolder(folder: Folder) {
    return existsSync(join(this.dataDir, folder));
  }

  path(folder: Folder, key: string) {
    return join(this.dataDir, folder, `${key}.jpg`);
  }

  has(folder: Folder, key: string) {
    return existsSync(this.path(folder, key));
  }

  keys(folder: Folder) {
    return (
      this.hasFolder(folder) ? readdirSync(join(this.dataDir, folder)) : []
    )
      .filter(name => name.endsWith('.jpg'))
      .map(name => basename(name, '.jpg'));
  }

  read(folder: Folder, key: string) {
    return readFile(this.path(folder, key)).catch(error => {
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
