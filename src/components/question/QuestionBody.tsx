import type {Question, QuestionRow} from '@running-q/contract';
import Card from '../Card';
import Byline from '../people/Byline';
import Row from '../Row';
import Text from '../Text';
import {timeAgo} from '../wording';
import QuestionPhoto from './QuestionPhoto';
import QuestionTags from './QuestionTags';

/** Given only a list's row, it shows the excerpt and the thumbnail until the rest arrives. */
const QuestionBody = ({
  question,
}: {
  question: QuestionRow & Partial<Question>;
}) => {
  const photo = question.imageUrl ?? question.thumbnailUrl;
  return (
    <Card>
      <QuestionTags category={question.category} status={question.status} />
      <Text role="heading" size="title" bold selectable>
        {question.title}
      </Text>
      <Text selectable>{question.body ?? question.excerpt}</Text>
      {photo !== null && <QuestionPhoto path={photo} />}
      <Row>
        <Byline
          person={question.author}
          note={`Asked ${timeAgo(question.createdAt)}`}
        />
      </Row>
    </Card>
  );
};

export default QuestionBody;
