import {cpSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {startCommunity} from '../../testing/community';
import {imagesOnDisk, scratchDirs} from '../../testing/dataDirs';
import {outcomeOf} from '../../testing/outcomes';
import {Runner} from '../../testing/runner';
import {ImageFiles} from '../images/files';
import {checkStore} from '../operations/check';
import {databaseIn, MIGRATIONS_DIR} from '../paths';
import {openDatabase} from './connection';
import {formatOf, migrate} from './migrate';

const newDir = scratchDirs();

const schemaOf = database =>
  database
    .prepare('SELECT sql FROM sqlite_schema WHERE sql NOTNULL ORDER BY name')
    .pluck()
    .all();

describe('migrations', () => {
  const FIRST = 'CREATE TABLE laps (metres)';

  const release = (...migrations) => {
    const directory = newDir();
    migrations.forEach((text, index) =>
      writeFileSync(join(directory, `00${index + 1}.sql`), text),
    );
    return directory;
  };

  let database;
  beforeEach(() => {
    database = new Database(':memory:');
    migrate(database, release(FIRST));
  });
  afterEach(() => database.close());

  test('run in order, and each only once', () => {
    const next = release(
      FIRST,
      'INSERT INTO laps VALUES (200)',
      'UPDATE laps SET metres = metres * 2',
    );
    migrate(database, next);
    migrate(database, next);

    expect(formatOf(database)).toBe(3);
    expect(database.prepare('SELECT metres FROM laps').all()).toEqual([
      {metres: 400},
    ]);
  });

  test('are all undone if one fails', () => {
    expect(() =>
      migrate(database, release(FIRST, 'DROP TABLE laps', 'DROP TABLE splits')),
    ).toThrow('no such table: splits');
    expect(formatOf(database)).toBe(1);
    expect(schemaOf(database)).toEqual([FIRST]);
  });
});

// Every format has a store, made by testing/keepStore.ts. Once released, neither it nor its migration changes.
describe.each(readdirSync(MIGRATIONS_DIR).map((_, index) => index + 1))(
  'a store kept from format %i',
  format => {
    const kept = join(__dirname, `../../testing/stores/format-${format}`);
    const contents = JSON.parse(readFileSync(join(kept, 'contents.json')));

    let community, dataDir;
    beforeEach(async () => {
      dataDir = newDir();
      cpSync(kept, dataDir, {recursive: true});
      community = await startCommunity({
        database: databaseIn(dataDir),
        files: new ImageFiles(dataDir),
        clock: () => Date.parse(contents.now),
      });
    });
    afterEach(() => community.stop());

    test('opens sound, with its images and the schema of a new store', async () => {
      const {store, files} = community.services;
      expect(await checkStore(store, files)).toEqual([]);
      expect(imagesOnDisk(dataDir)).toEqual(imagesOnDisk(kept));
      expect(schemaOf(store.database)).toEqual(
        schemaOf(openDatabase(':memory:')),
      );
    });

    test('shows its members, still signed in, all that it showed them then', async () => {
      for (const {session, route, call, reply} of contents.reads) {
        const runner = new Runner(community.url, {token: session});
        expect({route, reply: await runner.call(route, call)}).toMatchObject({
          route,
          reply,
        });
      }
    });

    test('still knows a password, and a wait that outlived its account', async () => {
      expect(
        await outcomeOf(
          community.visitor.call('POST /auth/email/verify', {
            body: contents.signIn,
          }),
        ),
      ).toBe('ok');
      const returned = await community.member('Returned', contents.mustWait);
      expect(await outcomeOf(returned.apply())).toBe('reapply_too_soon');
    });
  },
);
