import {useState, type ReactElement} from 'react';
import type {Category, QuestionRow, Segment} from '@running-q/contract';
import {useMe} from '../api/account';
import {useFeed} from '../api/questions';
import Header from '../components/Header';
import PagedList from '../components/PagedList';
import CategoryChips from '../components/question/CategoryChips';
import {describeNextSlot} from '../components/question/nextSlot';
import QuestionCard from '../components/question/QuestionCard';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import Tag from '../components/Tag';

const SEGMENTS = {all: 'All', following: 'Following'};
const ANSWERER_SEGMENTS = {...SEGMENTS, needs_answers: 'Needs answers'};

const ADVICE: Record<Segment, string> = {
  all: 'Be the first: ask one with the + tab.',
  following:
    'Follow runners from their profiles to see what they ask and answer.',
  needs_answers:
    'Nothing is waiting for your answer. Pull down to check again.',
};

const OpenSlotCard = ({item}: {item: QuestionRow}) => (
  <QuestionCard item={item}>
    {item.status === 'open' && (
      <Row>
        <Tag
          tone="highlight"
          icon="bolt"
          label={describeNextSlot(item.answerCount)}
        />
      </Row>
    )}
  </QuestionCard>
);

type FeedProps = {segment: Segment; category?: Category; header: ReactElement};

// Apart from Home, so that a changed row leaves the filters unrendered.
const Feed = ({segment, category, header}: FeedProps) => (
  <PagedList
    list={useFeed(segment, category)}
    Item={segment === 'needs_answers' ? OpenSlotCard : QuestionCard}
    empty={{
      icon: 'running',
      title: 'No questions yet',
      advice: ADVICE[segment],
    }}
    header={header}
  />
);

const Home = () => {
  const labels = useMe(me => me.rank !== null) ? ANSWERER_SEGMENTS : SEGMENTS;
  const [chosen, setSegment] = useState<Segment>('all');
  const [category, setCategory] = useState<Category>();
  const segment = chosen in labels ? chosen : 'all';

  return (
    <Screen header={<Header title="Running Q" />}>
      <Feed
        segment={segment}
        category={category}
        header={
          <>
            <Segments<Segment>
              labels={labels}
              value={segment}
              onChange={setSegment}
            />
            <CategoryChips value={category} onChange={setCategory} />
          </>
        }
      />
    </Screen>
  );
};

export default Home;
