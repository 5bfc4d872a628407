import {BEST_ANSWER_POINTS, RANKS} from '@running-q/contract';
import Card from '../Card';
import Column from '../Column';
import Heading from '../Heading';
import Hint from '../Hint';
import Medal from '../people/Medal';
import Row from '../Row';
import Text from '../Text';

const ScreeningIntro = () => (
  <>
    <Card>
      <Text role="heading" size="title" bold centered>
        Share what you have learned
      </Text>
      <Text centered ink="secondaryText">
        Only screened runners answer here. An administrator checks your results
        and gives you a rank.
      </Text>
      <Row>
        {RANKS.map(rank => (
          <Column key={rank} fill centered gap="xs">
            <Medal rank={rank} size={64} />
            <Text bold>+{BEST_ANSWER_POINTS[rank]}</Text>
          </Column>
        ))}
      </Row>
      <Hint centered>Points for a best answer, by rank</Hint>
    </Card>
    <Card>
      <Heading>What you need</Heading>
      <Text>
        At least one race result, your areas of expertise, and a photo of an
        identity document. The photo is deleted as soon as your application is
        decided.
      </Text>
    </Card>
  </>
);

export default ScreeningIntro;
