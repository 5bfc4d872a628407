import {
  DIVISION_LABELS,
  EVENT_LABELS,
  type Achievement,
} from '@running-q/contract';
import Icon from '../components/Icon';
import Moment from '../components/Moment';

/** The applicant chose the link, so it says where it really leads. */
const ResultLink = ({url}: {url: string}) =>
  URL.canParse(url) ? (
    <a href={url} target="_blank" rel="noreferrer">
      Result on {new URL(url).host} <Icon name="external-link-alt" />
    </a>
  ) : (
    <p className="muted">Broken result link: {url}</p>
  );

const Race = ({achievement}: {achievement: Achievement}) => {
  const {event, raceName, date, division, age, resultUrl} = achievement;
  return (
    <>
      <p>
        <strong>{EVENT_LABELS[event]}</strong> · <bdi>{raceName}</bdi>
      </p>
      <p className="muted">
        <Moment at={date} dayOnly />
        {division && ` · ${DIVISION_LABELS[division]}`}
        {age && ` · age ${age}`}
        {!resultUrl && ' · no result link'}
      </p>
      {resultUrl && <ResultLink url={resultUrl} />}
    </>
  );
};

export default Race;
