import {mkdirSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {imagesInStore, imagesOnDisk} from '../../testing/dataDirs';
import {installation} from '../../testing/installation';
import {Load, lostFrom} from '../../testing/load';
import {Runner, samplePhoto} from '../../testing/runner';
import {databaseIn} from '../paths';

const installed = installation();
const SUCCESS = {status: 0, stderr: ''};

let dataDir, copy, server, mika, question;
beforeEach(async () => {
  dataDir = installed.newDir();
  copy = join(installed.newDir(), 'backups/monday');
  server = await installed.serve(dataDir);
  mika = await installed.member(server);
  question = await mika.ask({}, await samplePhoto());
});

test('a backup taken under load is whole, holds no identity photo, and restores', async () => {
  const application = await mika.apply();
  const load = await Load.start(installed, server, dataDir);
  await load.advance(100);
  const promisedBefore = [...load.promised];

  expect(await installed.admin(dataDir, 'backup', copy)).toMatchObject(SUCCESS);
  expect(await installed.admin(dataDir, 'check')).toMatchObject(SUCCESS);
  await load.end();
  await load.answerers[0].answer(question);
  const {newestSeq: phonesCursor} = await mika.me();
  await server.stop();

  expect(lostFrom(copy, promisedBefore)).toEqual([]);
  expect(imagesOnDisk(copy)).toEqual(
    imagesInStore(copy).filter(path => !path.startsWith('identity/')),
  );
  expect(await installed.admin(copy, 'check')).toMatchObject(SUCCESS);

  const restored = new Runner((await installed.serve(copy)).url, mika);
  expect(
    await restored.send('GET /questions/:id/image', {id: question.id}),
  ).toMatchObject({status: 200});
  expect(await restored.events(phonesCursor)).toMatchObject([
    {title: 'Your application needs a new identity photo'},
  ]);
  expect(await installed.admin(copy, 'check')).toMatchObject(SUCCESS);
  expect(await restored.replacePhoto(application)).toMatchObject({
    status: 'pending',
    photoNeeded: false,
  });
});

test('a backup overwrites neither an earlier one nor the store', async () => {
  await installed.admin(dataDir, 'backup', copy);
  const first = readFileSync(databaseIn(copy));
  await mika.withdrawQuestion(question);

  for (const taken of [copy, dataDir]) {
    expect(await installed.admin(dataDir, 'backup', taken)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${taken} is not empty`),
    });
  }
  expect(readFileSync(databaseIn(copy)).equals(first)).toBe(true);
  expect(await mika.read(question)).toMatchObject({status: 'withdrawn'});
});

test('an image that was lost already is named, and the rest is backed up', async () => {
  const [image, thumbnail] = imagesOnDisk(dataDir);
  rmSync(join(dataDir, image));

  expect(await installed.admin(dataDir, 'backup', copy)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining(image),
  });
  expect(imagesOnDisk(copy)).toEqual([thumbnail]);
});

test('a backup that fails leaves nothing that could pass for one', async () => {
  const unreadable = join(dataDir, imagesOnDisk(dataDir)[1]);
  rmSync(unreadable);
  mkdirSync(unreadable);

  expect(await installed.admin(dataDir, 'backup', copy)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`No backup was made in ${copy}`),
  });
  expect(readdirSync(copy)).toEqual([]);
});
