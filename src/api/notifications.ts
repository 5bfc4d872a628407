import type {
  Notification,
  NotificationType,
  ReadMark,
  Route,
} from '@running-q/contract';
import {matchQuery} from '@tanstack/react-query';
import {callApi} from './client';
import {useList} from './hooks';
import {
  queryClient,
  refresh,
  reload,
  replaceItems,
  type Pages,
} from './queryClient';
import {QUESTION_LISTS, questionRead} from './questionCache';

export const useNotifications = () => useList('GET /notifications', {});

export type Markable = Pick<Notification, 'id' | 'seq' | 'questionId'> & {
  type: string;
};

export const isMarkedBy = (
  {ids, upToSeq, questionId, type}: ReadMark,
  notification: Markable,
) =>
  (ids?.includes(notification.id) ?? true) &&
  notification.seq <= (upToSeq ?? Infinity) &&
  notification.questionId === (questionId ?? notification.questionId) &&
  notification.type === (type ?? notification.type);

export const markRead = async (mark: ReadMark) => {
  await callApi('POST /notifications/read', {body: mark});
  queryClient.setQueriesData<Pages<Notification>>(
    {queryKey: ['GET /notifications']},
    list =>
      list &&
      replaceItems(list, item =>
        isMarkedBy(mark, item) ? {...item, read: true} : item,
      ),
  );
  refresh('GET /me', 'GET /notifications');
};

const ALSO_CHANGED: Partial<Record<NotificationType, Route[]>> = {
  best_selected: [
    'GET /points',
    'GET /points/recent',
    'GET /users/:id',
    'GET /users/:id/answers',
  ],
  application_result: [
    'GET /applications',
    'GET /users/:id',
    'GET /questions',
    'GET /questions/:id',
  ],
};

const PREFETCHED_QUESTIONS = 5;

const refreshForBatch = async (events: Notification[]) => {
  const questions = [
    ...new Set(events.flatMap(event => event.questionId ?? [])),
  ].map(questionRead);
  refresh(
    'GET /me',
    'GET /notifications',
    ...events.flatMap(event => ALSO_CHANGED[event.type] ?? []),
  );
  await reload(query =>
    questions.some(({queryKey}) => matchQuery({queryKey}, query)),
  );

  if (questions.length > PREFETCHED_QUESTIONS) {
    refresh(...QUESTION_LISTS);
  } else {
    // This updates their rows, and makes a tap on the notification open at once.
    questions.forEach(question => queryClient.prefetchQuery(question));
  }
};

const batch: Notification[] = [];

/** Reloads what an event has changed. Events that arrive together share one reload. */
export const refreshFor = (event: Notification) => {
  if (batch.push(event) === 1) {
    Promise.resolve().then(() => refreshForBatch(batch.splice(0)));
  }
};
