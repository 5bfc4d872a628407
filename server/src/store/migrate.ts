import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Database} from 'better-sqlite3';
import {MIGRATIONS_DIR} from '../paths';

/** Brings the store to the newest format, wholly or not at all. Its format is the number of migrations applied. */
export const migrate = (database: Database, directory = MIGRATIONS_DIR) => {
  const migrations = readdirSync(directory)
    .filter(name => name.endsWith('.sql'))
    .sort();

  const pending = () => {
    const format = database.pragma('user_version', {simple: true}) as number;
    if (format > migrations.length) {
      throw new Error(
        `The store has format ${format}, from a newer release; this one reads up to format ${migrations.length}. Upgrade the server. The store was not changed.`,
      );
    }
    return migrations.slice(format);
  };

  if (pending().length > 0) {
    database
      .transaction(() => {
        // Asked again under the lock, since another process may have got there first.
        for (const name of pending()) {
          database.exec(readFileSync(join(directory, name), 'utf8'));
        }
        database.pragma(`user_version = ${migrations.length}`);
      })
      .immediate();
  }
};
