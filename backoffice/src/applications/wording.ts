import {
  EVENT_LABELS,
  formatRaceTime,
  type Application,
} from '@running-q/contract';
import {formatDistanceToNowStrict} from 'date-fns';

export const waitingTime = ({createdAt}: Application) =>
  formatDistanceToNowStrict(createdAt, {roundingMethod: 'floor'});

export const resultsInBrief = ({achievements}: Application) =>
  achievements
    .map(
      ({event, timeSec}) => `${EVENT_LABELS[event]} ${formatRaceTime(timeSec)}`,
    )
    .join(' · ');

export const REJECTION_PHRASES = {
  'Not fast enough': 'These results do not reach our standard yet.',
  'Result not found':
    'We could not find your result. Please link to the official one.',
  'Names differ':
    'The name on your document does not match the name in the results.',
};

export const PHOTO_PHRASES = {
  Blurred: 'The photo is too blurred to read.',
  Glare: 'A reflection hides part of the document.',
  'Cut off': 'Part of the document is outside the photo.',
};
