import type {Rank} from '@running-q/contract';
import type {AuditEntry} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asId, asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';

type Subject = {type: AuditEntry['targetType']; id: number; rank?: Rank | null};

const insertEntry = sql`
  INSERT INTO audit_log (admin_id, action, target_type, target_id, rank, created_at)
  VALUES (@adminId, @action, @type, @id, @rank, @now)`;

/** `admin` is null for the command line. */
export const audit = (
  tx: Tx,
  admin: Viewer | null,
  action: AuditEntry['action'],
  {type, id, rank}: Subject,
) => {
  tx.run(insertEntry, {
    adminId: admin?.id,
    action,
    type,
    id,
    rank,
    now: tx.now,
  });
};

const selectEntries = list<AuditEntry>`
  SELECT e.id, json_object(
    'id', ${asId('e.id')}, 'admin', json(iif(u.id NOTNULL, ${asPerson('u')})), 'action', e.action,
    'targetType', e.target_type, 'targetId', ${asId('e.target_id')}, 'rank', e.rank, 'createdAt', e.created_at)
  FROM audit_log e LEFT JOIN users u ON u.id = e.admin_id
  WHERE e.id < @before
  ORDER BY e.id DESC`;

export const listAudit = (db: Reader, cursor?: number) =>
  jsonPage(db, selectEntries, {cursor});
