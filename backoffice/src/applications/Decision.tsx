import {hasCode, LIMITS, type Application} from '@running-q/contract';
import {withReason, type ApplicationReview} from '@running-q/contract/admin';
import {useState} from 'react';
import {call} from '../api/client';
import Alert from '../components/Alert';
import Moment from '../components/Moment';
import Section from '../components/Section';
import Action from '../forms/Action';
import ReasonField from '../forms/ReasonField';
import ApprovalForm from './ApprovalForm';
import Outcome from './Outcome';
import {PHOTO_PHRASES, REJECTION_PHRASES} from './wording';

type Props = {review: ApplicationReview; onDecided: () => Promise<void>};

const Decision = ({review, onDecided}: Props) => {
  const {id, status, applicant, reapplyAt, can} = review;
  const [cameTooLate, setCameTooLate] = useState(false);

  const conclude = async (decision: Promise<Application>) => {
    const application = await decision.catch(error => {
      setCameTooLate(hasCode(error, 'already_decided'));
      throw error;
    });
    await onDecided();
    return application;
  };

  if (status !== 'pending') {
    return (
      <Section title="Decision">
        {cameTooLate && (
          <Alert>
            This application had already been decided. That decision stands.
          </Alert>
        )}
        <Outcome application={review} />
        {reapplyAt && (
          <p className="muted">
            They may apply again from <Moment at={reapplyAt} />.
          </p>
        )}
      </Section>
    );
  }

  return (
    <section className="decision card row spread" aria-label="Decision">
      {can.approve ? (
        <ApprovalForm
          review={review}
          approve={body =>
            conclude(call('POST /admin/applications/:id/approve', {id, body}))
          }
        />
      ) : (
        <p className="note caution" role="alert">
          {can.reject
            ? "This can't be approved until a new photo arrives."
            : 'Another administrator must decide your application.'}
        </p>
      )}
      <div className="row">
        {can.requestPhoto && (
          <Action
            label="Ask for a new photo"
            shortcut="P"
            question={`Ask ${applicant.nickname} for a new photo?`}
            done={`Asked ${applicant.nickname} for a new photo.`}
            schema={withReason}
            send={body =>
              conclude(
                call('POST /admin/applications/:id/request-photo', {id, body}),
              )
            }>
            <p>
              They see your reason and keep their place in the queue. The
              present photo is deleted.
            </p>
            <ReasonField phrases={PHOTO_PHRASES} />
          </Action>
        )}
        {can.reject && (
          <Action
            label="Reject"
            shortcut="R"
            harmful
            question={`Reject ${applicant.nickname}?`}
            done={`Rejected ${applicant.nickname}.`}
            schema={withReason}
            send={body =>
              conclude(call('POST /admin/applications/:id/reject', {id, body}))
            }>
            <p>
              They see your reason and can apply again in {LIMITS.reapplyDays}{' '}
              days.
              {applicant.rank && ` They keep rank ${applicant.rank}.`} This
              can't be undone.
            </p>
            <ReasonField phrases={REJECTION_PHRASES} />
          </Action>
        )}
      </div>
    </section>
  );
};

export default Decision;
