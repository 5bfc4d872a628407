import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {QuestionRow} from '@running-q/contract';
import {Image, StyleSheet} from 'react-native';
import {imageSource} from '../../api/client';
import {colors, radii} from '../../theme';
import Card from '../Card';
import Column from '../Column';
import Hint from '../Hint';
import Medal from '../people/Medal';
import Row from '../Row';
import Text from '../Text';
import {timeAgo} from '../wording';
import QuestionTags from './QuestionTags';
import SlotRing from './SlotRing';

type Props = {item: QuestionRow; children?: ReactNode};

const QuestionCard = ({item: question, children}: Props) => {
  const navigation = useNavigation();
  const {author, thumbnailUrl} = question;
  return (
    <Card
      onPress={() =>
        navigation.navigate('QuestionDetail', {questionId: question.id})
      }>
      <QuestionTags category={question.category} status={question.status} />
      <Row gap="md" style={styles.words}>
        <Column fill gap="xs">
          <Text size="heading" bold>
            {question.title}
          </Text>
          <Hint numberOfLines={2}>{question.excerpt}</Hint>
        </Column>
        {thumbnailUrl !== null && (
          <Image
            alt="Attached photo"
            source={imageSource(thumbnailUrl)}
            style={styles.thumbnail}
          />
        )}
      </Row>
      <Row>
        {author.rank && <Medal rank={author.rank} />}
        <Column fill>
          <Hint>
            {author.nickname} · {timeAgo(question.createdAt)}
          </Hint>
        </Column>
        <SlotRing taken={question.answerCount} />
      </Row>
      {children}
    </Card>
  );
};

export default QuestionCard;

const styles = StyleSheet.create({
  words: {alignItems: 'flex-start'},
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
});
