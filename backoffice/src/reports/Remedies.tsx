import type {ReportCase} from '@running-q/contract/admin';
import {call} from '../api/client';
import Action, {NO_FIELDS} from '../forms/Action';
import Hiding from './Hiding';

const CLOSED_ON_REQUEST = 'Closed at your request.';

const Remedies = ({reportCase}: {reportCase: ReportCase}) => {
  const {targetType, targetId, status, hiddenReason, reports} = reportCase;
  const isOpen = status === 'open';
  const asksToClose =
    isOpen && !hiddenReason && reports.some(report => report.isCloseRequest);

  return (
    <div className="row remedies">
      {asksToClose && (
        <Action
          label="Close question"
          question="Close this question for its asker?"
          done="Closed the question."
          schema={NO_FIELDS}
          send={() =>
            call('POST /admin/questions/:id/hide', {
              id: targetId,
              body: {reason: CLOSED_ON_REQUEST},
            })
          }>
          <p>
            It is hidden from everyone else, and they can ask again. Its
            answerers keep their points.
          </p>
        </Action>
      )}
      {targetType !== 'user' && (
        <Hiding
          content={targetType}
          id={targetId}
          isHidden={hiddenReason !== null}
        />
      )}
      {isOpen && (
        <Action
          label="Resolve"
          question="Resolve these reports?"
          done="Resolved the reports."
          schema={NO_FIELDS}
          send={() =>
            call('POST /admin/reports/resolve', {body: {targetType, targetId}})
          }>
          <p>
            They leave the queue and nothing else changes. A new report brings
            them back.
          </p>
        </Action>
      )}
    </div>
  );
};

export default Remedies;
