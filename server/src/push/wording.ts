import type {NotificationType, Rank} from '@running-q/contract';
import type {ScreeningOutcome} from './notify';

export type EventFacts = {
  subject: Exclude<NotificationType, 'application_result'> | ScreeningOutcome;
  actor: string | null;
  /** The question's title, or an administrator's reason. */
  detail: string | null;
  points: number | null;
  rank: Rank | null;
};

const TITLES: Record<EventFacts['subject'], (facts: EventFacts) => string> = {
  new_answer: ({actor}) => `${actor} answered your question`,
  follow_up: ({actor}) => `${actor} asked you a follow-up`,
  follow_up_reply: ({actor}) => `${actor} replied to your follow-up`,
  best_selected: ({actor, points}) =>
    `${actor} chose your answer as best: +${points} points`,
  approved: ({rank}) => `Your application was approved: rank ${rank}`,
  rejected: () => "Your application wasn't approved",
  photo_needed: () => 'Your application needs a new identity photo',
  rank_changed: ({rank}) => `Your rank is now ${rank}`,
  rank_revoked: () => 'Your rank was revoked',
};

export const wordEvent = (facts: EventFacts) => ({
  title: TITLES[facts.subject](facts),
  body:
    facts.subject === 'approved'
      ? 'You can answer questions. Your identity photo has been deleted.'
      : (facts.detail ?? 'An administrator has hidden this question.'),
});
