import type {ReadMark} from '@running-q/contract';
import {isMarkedBy, markRead} from '../api/notifications';
import {dismiss} from './tray';

export const dismissMarked = (mark: ReadMark) =>
  dismiss(entry => isMarkedBy(mark, entry));

export const dismissFrom = (userId: string) =>
  dismiss(entry => entry.actorId === userId);

/** For reading in passing. Should it fail, the notifications just stay unread. */
export const markReadQuietly = (mark: ReadMark) =>
  markRead(mark).catch(() => {});

export const markAllRead = async (upToSeq: number) => {
  await markRead({upToSeq});
  await dismissMarked({upToSeq});
};
