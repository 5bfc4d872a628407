import pino from 'pino';
import {errorCode} from '../errorCode';

/** JSON lines on standard output, written in batches so that logging never holds up a request. */
export const createLog = () =>
  pino(
    {base: null, timestamp: pino.stdTimeFunctions.isoTime},
    pino.destination({sync: false}),
  );

/** What may be logged of an error. Its message is left out, since it can quote an address or a user's text. */
export const faultOf = (error: unknown) => {
  const {name, stack} = Object(error) as Partial<Error>;
  return {name, code: errorCode(error), at: stack?.match(/(?<=^ {4}at ).+/gm)};
};
