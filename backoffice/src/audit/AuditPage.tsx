import type {AuditEntry} from '@running-q/contract/admin';
import {Link} from 'wouter';
import {usePagedList} from '../api/usePagedList';
import Medal from '../components/Medal';
import Moment from '../components/Moment';
import Page from '../components/Page';
import PagedList from '../components/PagedList';
import PersonLink from '../components/PersonLink';
import Table, {type Column} from '../components/Table';
import {targetName} from '../components/targetName';

const ACTION_LABELS: Record<AuditEntry['action'], string> = {
  grant_admin: 'Made an administrator',
  revoke_admin: 'Removed an administrator',
  view_id_image: 'Viewed the identity photo',
  approve_application: 'Approved',
  reject_application: 'Rejected',
  request_photo: 'Asked for a new photo',
  change_rank: 'Changed the rank',
  revoke_rank: 'Revoked the rank',
  hide: 'Hid',
  restore: 'Restored',
  clear_profile: 'Cleared the profile',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  resolve_reports: 'Resolved the reports',
};

const TARGET_PAGES: Partial<Record<AuditEntry['targetType'], string>> = {
  application: '/applications',
  user: '/members',
};

const COLUMNS: Column<AuditEntry>[] = [
  {heading: 'When', cell: ({createdAt}) => <Moment at={createdAt} />},
  {
    heading: 'Administrator',
    cell: ({admin}) =>
      admin ? (
        <PersonLink person={admin} />
      ) : (
        <span className="muted">Command line</span>
      ),
  },
  {
    heading: 'Action',
    cell: ({action, rank}) => (
      <>
        {ACTION_LABELS[action]} <Medal rank={rank} />
      </>
    ),
  },
  {
    heading: 'Target',
    cell: entry => {
      const page = TARGET_PAGES[entry.targetType];
      return page ? (
        <Link href={`${page}/${entry.targetId}`}>{targetName(entry)}</Link>
      ) : (
        targetName(entry)
      );
    },
  },
];

const EMPTY = {
  title: 'Nothing recorded yet',
  advice: 'Whatever an administrator does appears here.',
};

const AuditPage = () => {
  const list = usePagedList('GET /admin/audit', {});
  return (
    <Page title="Audit log" summary="Every administrator action, newest first.">
      <PagedList list={list} empty={EMPTY}>
        {rows => <Table label="Audit log" columns={COLUMNS} rows={rows} />}
      </PagedList>
    </Page>
  );
};

export default AuditPage;
