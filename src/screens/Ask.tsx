import {useEffect} from 'react';
import {useMe} from '../api/account';
import {DRAFT_NAMES} from '../api/drafts';
import {refresh} from '../api/queryClient';
import {useQuestion} from '../api/questions';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import NotLoaded from '../components/NotLoaded';
import AskForm from '../components/question/AskForm';
import QuestionCard from '../components/question/QuestionCard';
import UnsentDraft from '../components/question/UnsentDraft';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';

const OpenQuestion = ({questionId}: {questionId: string}) => {
  const question = useQuestion(questionId);
  const status = question.data?.status ?? 'open';

  // An administrator, or the asker's other phone, may have ended it.
  useEffect(() => {
    if (status !== 'open' && status !== 'full') {
      refresh('GET /me');
    }
  }, [status]);

  return (
    <>
      <EmptyState
        icon="hourglass-half"
        title="You already have an open question"
        advice="To ask another, choose its best answer, or withdraw it while it has no answers."
      />
      {question.data ? (
        <>
          <QuestionCard item={question.data} />
          <UnsentDraft
            name={DRAFT_NAMES.question}
            posted={question.data.body}
          />
        </>
      ) : (
        <NotLoaded source={question} />
      )}
    </>
  );
};

const Ask = () => {
  const openQuestionId = useMe(me => me.openQuestionId);
  return (
    <Screen header={<Header title="Ask" />}>
      <Scroller>
        {openQuestionId ? (
          <OpenQuestion questionId={openQuestionId} />
        ) : (
          <AskForm />
        )}
      </Scroller>
    </Screen>
  );
};

export default Ask;
