import {ApiError, LIMITS, type Person} from '@running-q/contract';
import type {CaseStatus, ReportCase} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asBoolean, asId, asPerson} from '../store/fragments';
import {keyset, PAGE_LIMIT, toPage} from '../store/page';
import {parseJson, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';
import {audit} from './audit';
import {stateOf, type Target} from './targets';

type StoredCase = Target & {
  caseId: number;
  author: Json<Person>;
  reportCount: number;
  reports: Json<ReportCase['reports']>;
};

const selectCases = (range: string) => sql<StoredCase>`
  SELECT c.id AS caseId, c.target_type AS type, c.target_id AS id, ${asPerson('author')} AS author,
    (SELECT count(*) FROM reports WHERE case_id = c.id) AS reportCount,
    (SELECT json_group_array(json_object(
        'id', ${asId('r.id')}, 'reporter', ${asPerson('u')}, 'reason', r.reason, 'note', r.note, 'reportedText', r.reported_text,
        'isCloseRequest', ${asBoolean('r.reporter_id = c.author_id')}, 'createdAt', r.created_at) ORDER BY r.id DESC)
      FROM (SELECT * FROM reports WHERE case_id = c.id ORDER BY id DESC LIMIT ${String(LIMITS.pageSize)}) r
      CROSS JOIN users u ON u.id = r.reporter_id) AS reports
  FROM report_cases c CROSS JOIN users author ON author.id = c.author_id
  WHERE c.status = @status AND ${range} ${PAGE_LIMIT}`;

const SELECT_CASES = {
  open: selectCases('c.id > @after ORDER BY c.id'),
  resolved: selectCases('c.id < @before ORDER BY c.id DESC'),
};

export const listCases = (
  db: Reader,
  {status = 'open', cursor}: {status?: CaseStatus; cursor?: number},
) =>
  toPage(
    db.all(SELECT_CASES[status], keyset({status, cursor})),
    stored => stored.caseId,
    (stored): ReportCase => {
      const {text, hiddenReason, imageKey} = stateOf(db, stored);
      return {
        id: String(stored.caseId),
        targetType: stored.type,
        targetId: String(stored.id),
        status,
        author: parseJson(stored.author),
        currentText: text,
        imageUrl: imageKey ? `/admin/questions/${stored.id}/image` : null,
        hiddenReason,
        reportCount: stored.reportCount,
        reports: parseJson(stored.reports),
      };
    },
  );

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
