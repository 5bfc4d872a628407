import {ApiError, LIMITS} from '@running-q/contract';
import type {CaseStatus, ReportCase} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import {imagePath} from '../questions/lists';
import type {Reader} from '../store/connection';
import {asBoolean, asId, asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {audit} from './audit';
import {
  TARGET_HIDDEN_REASON,
  TARGET_JOINS,
  TARGET_TEXT,
  type Target,
} from './targets';

const NEWEST_REPORTS = `
  SELECT json_group_array(json_object(
    'id', ${asId('newest.id')}, 'reporter', ${asPerson('u')}, 'reason', newest.reason, 'note', newest.note,
    'reportedText', newest.reported_text, 'isCloseRequest', ${asBoolean('newest.reporter_id = c.author_id')},
    'createdAt', newest.created_at))
  FROM (SELECT * FROM reports WHERE case_id = c.id ORDER BY id DESC LIMIT ${LIMITS.pageSize}) newest
  CROSS JOIN users u ON u.id = newest.reporter_id`;

const selectCases = (range: string) => list<ReportCase>`
  SELECT c.id, json_object(
    'id', ${asId('c.id')}, 'targetType', c.target_type, 'targetId', ${asId('c.target_id')}, 'status', c.status,
    'author', ${asPerson('author')}, 'currentText', ${TARGET_TEXT}, 'hiddenReason', ${TARGET_HIDDEN_REASON},
    'imageUrl', '/admin' || ${imagePath('image')},
    'reportCount', (SELECT count(*) FROM reports WHERE case_id = c.id), 'reports', (${NEWEST_REPORTS}))
  FROM report_cases c CROSS JOIN users author ON author.id = c.author_id ${TARGET_JOINS}
  WHERE c.status = @status AND ${range}`;

const SELECT_CASES = {
  open: selectCases('c.id > @after ORDER BY c.id'),
  resolved: selectCases('c.id < @before ORDER BY c.id DESC'),
};

export const listCases = (
  db: Reader,
  {status = 'open', cursor}: {status?: CaseStatus; cursor?: number},
) => jsonPage(db, SELECT_CASES[status], {status, cursor});

const markResolved = sql`UPDATE report_cases SET status = 'resolved' WHERE target_type = @type AND target_id = @id`;

/** Returns whether the target had been reported. */
export const closeCase = (tx: Tx, target: Target) =>
  tx.run(markResolved, target) > 0;

export const resolveReports = (tx: Tx, admin: Viewer, target: Target) => {
  if (!closeCase(tx, target)) {
    throw new ApiError('not_found');
  }
  audit(tx, admin, 'resolve_reports', target);
};
