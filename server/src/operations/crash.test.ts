import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {imagesInStore, imagesOnDisk} from '../../testing/dataDirs';
import {installation} from '../../testing/installation';
import {Load, lostFrom} from '../../testing/load';

/** The full run is `KILLS=200 npm test -- crash`. */
const KILLS = Number(process.env.KILLS ?? 4);

const installed = installation();

const moments = fc.sample(
  fc.record({rows: fc.integer({min: 1, max: 120}), ms: fc.nat(20)}),
  {seed: 42_195, numRuns: KILLS, unbiased: true},
);

test(
  `${KILLS} kills under mixed load lose no acknowledged write, and leave no orphan image`,
  async () => {
    const dataDir = installed.newDir();
    let server = await installed.serve(dataDir);
    const load = await Load.start(installed, server, dataDir);
    let verified = 0;

    for (const {rows, ms} of moments) {
      await load.advance(rows);
      await sleep(ms);
      load.pause();
      await server.stop('SIGKILL');
      server = await installed.serve(dataDir);

      expect(lostFrom(dataDir, load.promised.slice(verified))).toEqual([]);
      verified = load.promised.length;
      expect(imagesOnDisk(dataDir)).toEqual(imagesInStore(dataDir));
      expect(await installed.admin(dataDir, 'check')).toMatchObject({
        status: 0,
        stderr: '',
      });
      load.resume(server);
    }

    await load.end();
    expect(load.requestsCut).toBeGreaterThan(0);
    expect(lostFrom(dataDir, load.promised)).toEqual([]);
  },
  60_000 + KILLS * 15_000,
);
