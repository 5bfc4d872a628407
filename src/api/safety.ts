import type {Page, Person} from '@running-q/contract';
import {callApi} from './client';
import {useList, usePostOnce, useWrite} from './hooks';
import {forgetReads, refresh} from './queryClient';
import {accountValue, currentSession, type Session} from './session';

const blockedIds = accountValue<string[]>('blocked');

export const cachedBlocks = async (session: Session) =>
  (await blockedIds.read(session)) ?? [];

/** Replaces the phone's copy of the block list with the server's. */
export const syncBlocks = async (session: Session) => {
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Person> = await callApi('GET /blocks', {query: {cursor}});
    ids.push(...page.items.flatMap(person => person.id ?? []));
    cursor = page.nextCursor;
  }
  await blockedIds.write(session, ids);
  return ids;
};

const afterBlockChanged = async (userId: string, isBlocked: boolean) => {
  // Anything cached may hold that user's words, or lack them.
  forgetReads();

  const session = currentSession();
  if (session) {
    const others = (await cachedBlocks(session)).filter(id => id !== userId);
    await blockedIds.write(session, isBlocked ? [...others, userId] : others);
  }
};

export const useBlockedUsers = () => useList('GET /blocks', {});

export const useBlock = () =>
  useWrite('POST /blocks', (_, {body}) => afterBlockChanged(body.userId, true));

export const useUnblock = () =>
  useWrite('DELETE /blocks/:userId', (_, {id}) => afterBlockChanged(id, false));

export const useReport = () =>
  usePostOnce('POST /reports', () => refresh('GET /questions/:id'));
