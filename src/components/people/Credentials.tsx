import type {PublicAchievement} from '@running-q/contract';
import Card from '../Card';
import Heading from '../Heading';
import Row from '../Row';
import Tag from '../Tag';
import RaceResult from './RaceResult';

type Props = {achievements: PublicAchievement[]; expertise: string[]};

/** What screening looks at: in an application, and afterwards on the profile. */
const Credentials = ({achievements, expertise}: Props) => (
  <>
    <Card>
      <Heading>Achievements</Heading>
      {achievements.map((achievement, index) => (
        <RaceResult key={index} {...achievement} />
      ))}
    </Card>
    <Card>
      <Heading>Expertise</Heading>
      <Row wrap>
        {expertise.map(area => (
          <Tag key={area} label={area} />
        ))}
      </Row>
    </Card>
  </>
);

export default Credentials;
