import {
  EVENT_LABELS,
  formatPace,
  formatRaceTime,
  type RaceEvent,
} from '@running-q/contract';
import Column from '../Column';
import Hint from '../Hint';
import Row from '../Row';
import Text from '../Text';
import {dayOf} from '../wording';

type Props = {
  event: RaceEvent;
  timeSec: number;
  raceName?: string;
  date?: string;
};

const RaceResult = ({event, timeSec, raceName, date}: Props) => (
  <Column>
    <Row spread wrap gap="xs">
      <Text bold>{EVENT_LABELS[event]}</Text>
      <Text size="heading" bold ink="primary">
        {formatRaceTime(timeSec)}
      </Text>
    </Row>
    <Hint>
      {[raceName, date && dayOf(date), formatPace(timeSec, event)]
        .filter(Boolean)
        .join(' · ')}
    </Hint>
  </Column>
);

export default RaceResult;
