import {startCommunity} from './community';

const NEXT_EVENT = `
  SELECT n.seq, n.type || ' to ' || u.nickname AS summary
  FROM notifications n JOIN users u ON u.id = n.user_id
  WHERE n.user_id = ? AND n.seq > ? ORDER BY n.seq`;

/** A community whose clock moves only by `passTime`, so that a test can stand on an exact boundary. */
export const startStillCommunity = async (options = {}) => {
  let now = Date.now();
  const community = await startCommunity({clock: () => now, ...options});
  const sql = text => community.services.store.database.prepare(text);

  return Object.assign(community, {
    sql,
    now: () => now,
    passTime: ms => (now += ms),

    /** Every event that `work` pushed to anyone, in order, each as "new_answer to Mika". */
    async eventsDuring(work) {
      const seqs = new Map(sql('SELECT id, newest_seq FROM users').raw().all());
      const earlier = community.effects.length;
      await work();
      return community.effects
        .slice(earlier)
        .filter(effect => effect.type === 'notified')
        .map(({userId}) => {
          const event = sql(NEXT_EVENT).get(userId, seqs.get(userId) ?? 0);
          seqs.set(userId, event.seq);
          return event.summary;
        });
    },
  });
};

/** Gives each test of the file a new one, behind the same name. */
export const communityPerTest = (options = {}) => {
  const current = {};
  beforeEach(async () =>
    Object.setPrototypeOf(current, await startStillCommunity(options)),
  );
  afterEach(() => current.stop());
  return current;
};
