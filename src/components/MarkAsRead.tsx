import {useEffect, useSyncExternalStore} from 'react';
import {useIsFocused} from '@react-navigation/native';
import type {ReadMark} from '@running-q/contract';
import {useMe} from '../api/account';
import {useIsOnline} from '../api/hooks';
import {isInFront, watchInFront} from '../device/appState';
import {dismissMarked, markReadQuietly} from '../push/reading';

/**
 * Marks a subject's notifications read while the runner is looking at it.
 * It is a component, not a hook, so that a change of the unread count renders nothing else.
 */
const MarkAsRead = ({
  questionId,
  type,
}: Pick<ReadMark, 'questionId' | 'type'>) => {
  const inFront = useSyncExternalStore(watchInFront, isInFront);
  const isLooking = useIsFocused() && inFront;
  const isOnline = useIsOnline();
  const upToSeq = useMe(me => (me.unreadCount > 0 ? me.newestSeq : 0));

  useEffect(() => {
    if (isLooking && isOnline && upToSeq) {
      markReadQuietly({questionId, type, upToSeq});
    }
  }, [isLooking, isOnline, questionId, type, upToSeq]);

  // On arriving and on leaving, so that a banner that comes in between has time to be seen.
  useEffect(() => {
    if (isLooking) {
      dismissMarked({questionId, type});
      return () => {
        dismissMarked({questionId, type});
      };
    }
  }, [isLooking, questionId, type]);

  return null;
};

export default MarkAsRead;
