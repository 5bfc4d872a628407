import {useEffect} from 'react';
import {useOpenNotification} from '../components/useOpenNotification';
import {useSession} from '../contexts/SessionContext';
import {onTap} from '../push/taps';

/** Follows taps in the tray, the one that started the app included. */
export const useTapNavigation = () => {
  const {userId} = useSession();
  const open = useOpenNotification();
  useEffect(
    () => onTap(entry => entry.userId === userId && open(entry)),
    [open, userId],
  );
};
