import type {ReportCase} from '@running-q/contract/admin';
import Disclosure from '../components/Disclosure';
import PersonLink from '../components/PersonLink';
import Section from '../components/Section';
import {targetName} from '../components/targetName';
import AuthorStanding from './AuthorStanding';
import QuestionImage from './QuestionImage';
import Remedies from './Remedies';
import ReportList from './ReportList';

const CaseCard = ({reportCase}: {reportCase: ReportCase}) => {
  const {targetType, targetId, author, currentText, imageUrl, hiddenReason} =
    reportCase;
  return (
    <Section
      title={targetName(reportCase)}
      aside={
        <p>
          {targetType === 'user' ? 'Profile of' : 'Written by'}{' '}
          <PersonLink person={author} />
        </p>
      }>
      <div className="case">
        <div className="stack">
          <blockquote tabIndex={0}>{currentText}</blockquote>
          {hiddenReason && (
            <p className="note caution">Hidden. Reason: {hiddenReason}</p>
          )}
          {imageUrl && (
            <Disclosure summary="Attached image">
              <QuestionImage questionId={targetId} />
            </Disclosure>
          )}
          {author.id && (
            <Disclosure
              summary={
                targetType === 'user'
                  ? 'Act on this member'
                  : 'Act on the author'
              }>
              <AuthorStanding id={author.id} />
            </Disclosure>
          )}
        </div>
        <ReportList reportCase={reportCase} />
      </div>
      <Remedies reportCase={reportCase} />
    </Section>
  );
};

export default CaseCard;
