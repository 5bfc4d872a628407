import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {Answer} from '@running-q/contract';
import {StyleSheet} from 'react-native';
import {colors, space} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Byline from '../people/Byline';
import SafetyMenu from '../people/SafetyMenu';
import Row from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import {dotted, ordinal, timeAgo} from '../wording';
import ChooseBest from './ChooseBest';
import FollowUpThread from './FollowUpThread';
import GoodToggle from './GoodToggle';

type Props = {
  answer: Answer;
  /** It is the one that a notification pointed at. */ isSought: boolean;
};

const AnswerCard = ({answer, isSought}: Props) => {
  const navigation = useNavigation();
  const {questionId, answerer, can} = answer;
  const note = dotted(
    `${ordinal(answer.order)} answer`,
    timeAgo(answer.createdAt),
    answer.editedAt && 'edited',
  );

  return (
    <Card
      style={[
        styles.card,
        isSought && styles.sought,
        answer.isBest && styles.best,
      ]}>
      {answer.isBest && (
        <Row>
          <Tag tone="highlight" icon="trophy" label="Best answer" />
        </Row>
      )}
      <Row>
        {/* The medal is the one held when answering, since that one sets the bonus. */}
        <Byline
          person={{...answerer, rank: answerer.id ? answer.rankAtSubmit : null}}
          note={note}
        />
        <SafetyMenu
          targetType="answer"
          targetId={answer.id}
          author={answerer}
        />
      </Row>
      <Text selectable>{answer.body}</Text>
      {!answer.isBest && (
        <Row wrap spread>
          <GoodToggle answer={answer} />
          {can.chooseBest && <ChooseBest answer={answer} />}
          {can.edit && (
            <Button
              kind="outline"
              icon="pen"
              label="Edit"
              onPress={() =>
                navigation.navigate('AnswerEditor', {
                  questionId,
                  answerId: answer.id,
                })
              }
            />
          )}
        </Row>
      )}
      <FollowUpThread answer={answer} />
    </Card>
  );
};

export default memo(AnswerCard);

const styles = StyleSheet.create({
  card: {gap: space.md},
  sought: {borderWidth: 2, borderColor: colors.primary},
  best: {borderWidth: 2, borderColor: colors.chosen},
});
