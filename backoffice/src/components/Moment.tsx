import {format, parseISO} from 'date-fns';

/** A time in the reader's zone. `parseISO` keeps a bare date, such as a race's, on its own day. */
const Moment = ({at, dayOnly}: {at: string; dayOnly?: boolean}) => (
  <time dateTime={at}>
    {format(parseISO(at), dayOnly ? 'd MMM yyyy' : 'd MMM yyyy, HH:mm')}
  </time>
);

export default Moment;
