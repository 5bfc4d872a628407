import {useNavigation} from '@react-navigation/native';
import {ERRORS, type Question} from '@running-q/contract';
import Button from '../Button';
import Callout from '../Callout';
import Column from '../Column';
import Hint from '../Hint';
import {describeNextSlot} from './nextSlot';

/** The Answer button, or the reason why this viewer has none. */
const AnswerInvitation = ({
  question: {id, status, answerCount, answerRefusal},
}: {
  question: Question;
}) => {
  const navigation = useNavigation();

  if (answerRefusal === null) {
    return (
      <Column gap="xs">
        <Button
          icon="pen"
          label="Answer"
          onPress={() => navigation.navigate('AnswerEditor', {questionId: id})}
        />
        <Hint centered>{describeNextSlot(answerCount)}</Hint>
      </Column>
    );
  }
  if (answerRefusal === 'own_question') {
    return null;
  }
  if (status !== 'open') {
    return (
      <Callout
        icon="lock"
        message={`Answers closed: ${status === 'full' ? 'all three slots are taken' : 'the best answer has been chosen'}.`}
      />
    );
  }
  return (
    <Callout message={ERRORS[answerRefusal][1]}>
      {answerRefusal === 'not_answerer' && (
        <Button
          kind="link"
          label="Apply as an Answerer"
          onPress={() => navigation.navigate('ApplicationStatus')}
        />
      )}
    </Callout>
  );
};

export default AnswerInvitation;
