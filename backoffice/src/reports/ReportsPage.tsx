import {usePagedList} from '../api/usePagedList';
import {useAddressChoice} from '../components/addressState';
import Page from '../components/Page';
import PagedList from '../components/PagedList';
import Segments from '../components/Segments';
import CaseCard from './CaseCard';
import './reports.css';

const STATUSES = [
  {
    value: 'open',
    label: 'Open',
    order: 'oldest first',
    empty: {
      title: 'No open reports',
      advice:
        'Reports and requests to close a question arrive here from the app.',
    },
  },
  {
    value: 'resolved',
    label: 'Resolved',
    order: 'newest first',
    empty: {
      title: 'Nothing resolved yet',
      advice:
        'Reports move here from Open, and what was hidden can be restored.',
    },
  },
] as const;

const ReportsPage = () => {
  const filter = useAddressChoice('status', STATUSES);
  const {value: status, order, empty} = filter.chosen;
  const list = usePagedList('GET /admin/reports', {query: {status}});

  return (
    <Page title="Reports" summary={`Grouped by what was reported, ${order}.`}>
      <Segments label="Status" {...filter} />
      <PagedList list={list} empty={empty}>
        {cases =>
          cases.map(reportCase => (
            <CaseCard key={reportCase.id} reportCase={reportCase} />
          ))
        }
      </PagedList>
    </Page>
  );
};

export default ReportsPage;
