import type {QueuedApplication} from '@running-q/contract/admin';
import {usePagedList} from '../api/usePagedList';
import {useAddressChoice} from '../components/addressState';
import Moment from '../components/Moment';
import Page from '../components/Page';
import PagedList from '../components/PagedList';
import PersonLink from '../components/PersonLink';
import Segments from '../components/Segments';
import Table, {type Column} from '../components/Table';
import StatusTag from './StatusTag';
import {resultsInBrief, waitingTime} from './wording';

const COLUMNS: Column<QueuedApplication>[] = [
  {
    heading: 'Applicant',
    cell: ({id, applicant}) => (
      <PersonLink person={applicant} href={`/applications/${id}`} coversRow />
    ),
  },
  {
    heading: 'Achievements',
    kind: 'wide',
    cell: application => (
      <p className="one-line">{resultsInBrief(application)}</p>
    ),
  },
  {
    heading: 'Status',
    cell: application => <StatusTag application={application} />,
  },
];

const WAITING: Column<QueuedApplication> = {
  heading: 'Waiting',
  kind: 'figure',
  cell: waitingTime,
};

const DECIDED: Column<QueuedApplication> = {
  heading: 'Decided',
  kind: 'figure',
  cell: ({decidedAt}) => decidedAt && <Moment at={decidedAt} dayOnly />,
};

const DECIDE_FIRST =
  'An application moves here from Pending when it is decided.';

const STATUSES = [
  {
    value: 'pending',
    label: 'Pending',
    timeColumn: WAITING,
    empty: {
      title: 'Nobody is waiting',
      advice: 'Runners apply from My Page in the app, and appear here.',
    },
  },
  {
    value: 'approved',
    label: 'Approved',
    timeColumn: DECIDED,
    empty: {title: 'None approved yet', advice: DECIDE_FIRST},
  },
  {
    value: 'rejected',
    label: 'Rejected',
    timeColumn: DECIDED,
    empty: {title: 'None rejected', advice: DECIDE_FIRST},
  },
] as const;

const QueuePage = () => {
  const filter = useAddressChoice('status', STATUSES);
  const {value: status, timeColumn, empty} = filter.chosen;
  const list = usePagedList('GET /admin/applications', {query: {status}});

  return (
    <Page
      title="Applications"
      summary="Runners who want to answer, oldest first.">
      <div className="row spread">
        <Segments label="Status" {...filter} />
        <p className="key-hint">
          <kbd>J</kbd> <kbd>K</kbd> move, <kbd>Enter</kbd> opens
        </p>
      </div>
      <PagedList list={list} empty={empty}>
        {rows => (
          <Table
            label="Applications"
            columns={[...COLUMNS, timeColumn]}
            rows={rows}
          />
        )}
      </PagedList>
    </Page>
  );
};

export default QueuePage;
