import {endExpiredSessions} from '../accounts/sessions';
import {recoverImages} from '../images/lifecycle';
import type {Services} from '../services';
import {sql} from '../store/sql';
import {MINUTE} from '../time';
import {faultOf} from './log';

const DELETE_EXPIRED = ['codes', 'idempotent_replies', 'reapply_waits'].map(
  table => sql`DELETE FROM ${table} WHERE expires_at <= @now`,
);

export const sweep = async (services: Services) => {
  // Files come first, since deleting them works even on a full disk.
  recoverImages(services);
  await services.store.write(tx => {
    DELETE_EXPIRED.forEach(statement => tx.run(statement, {now: tx.now}));
    endExpiredSessions(tx);
  });
  // Deleted rows linger in the write-ahead log until it is emptied.
  services.store.database.pragma('wal_checkpoint(TRUNCATE)');
};

/** Sweeps now and every ten minutes. The function returned stops it. */
export const startSweeping = (services: Services) => {
  const run = () =>
    sweep(services).catch(error =>
      services.log.error({fault: faultOf(error)}, 'sweep failed'),
    );
  let latest = run();
  const timer = setInterval(() => (latest = run()), 10 * MINUTE);
  return () => {
    clearInterval(timer);
    return latest;
  };
};
