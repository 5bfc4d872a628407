import type {Application, Rank} from '@running-q/contract';
import {approval, type ApplicationReview} from '@running-q/contract/admin';
import {useAnnounce} from '../components/Announcer';
import Form from '../forms/Form';
import RankField from '../forms/RankField';
import SubmitButton from '../forms/SubmitButton';
import {useApiForm} from '../forms/useApiForm';

type Props = {
  review: ApplicationReview;
  approve: (body: {rank: Rank}) => Promise<Application>;
};

/** No rank is chosen beforehand, or a double click would also approve the next applicant. */
const ApprovalForm = ({review: {applicant, suggestedRank}, approve}: Props) => {
  const announce = useAnnounce();
  const form = useApiForm(approval, async body => {
    const {assignedRank} = await approve(body);
    announce(`Approved ${applicant.nickname} with rank ${assignedRank}.`);
  });

  return (
    <Form form={form}>
      <div className="row approval">
        <RankField suggested={suggestedRank} />
        <SubmitButton>Approve</SubmitButton>
        <p className="key-hint">
          <kbd>S</kbd> <kbd>A</kbd> <kbd>B</kbd> then <kbd>Enter</kbd>
        </p>
      </div>
      {applicant.rank && (
        <small className="muted">
          They hold rank {applicant.rank}, and approval never lowers it.
        </small>
      )}
    </Form>
  );
};

export default ApprovalForm;
