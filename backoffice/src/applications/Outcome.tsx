import type {Application} from '@running-q/contract';
import Moment from '../components/Moment';
import StatusTag from './StatusTag';

const Outcome = ({application}: {application: Application}) => (
  <>
    <p className="row">
      <StatusTag application={application} />
      {application.decidedAt && <Moment at={application.decidedAt} />}
    </p>
    {application.reason && <blockquote>{application.reason}</blockquote>}
  </>
);

export default Outcome;
