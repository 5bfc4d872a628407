import {accountValue, currentSession, type Session} from './session';

const KEPT_DRAFTS = 30;

export const DRAFT_NAMES = {
  question: 'question',
  application: 'application',
  answer: (questionId: string) => `answer to ${questionId}`,
  followUp: (answerId: string) => `follow-up on ${answerId}`,
  reply: (answerId: string) => `reply on ${answerId}`,
};

const stored = accountValue<[name: string, values: object][]>('drafts');

// In memory too, so that a form opens with its draft in place.
let drafts = new Map<string, object>();

export const loadDrafts = async (session: Session) => {
  drafts = new Map(await stored.read(session));
};

export const readDraft = <Values extends object>(name: string) =>
  drafts.get(name) as Values | undefined;

/** Null discards the draft. */
export const saveDraft = (name: string, values: object | null) => {
  drafts.delete(name);
  if (values) {
    drafts.set(name, values);
  }
  const session = currentSession();
  if (session) {
    stored.write(session, [...drafts].slice(-KEPT_DRAFTS));
  }
};
