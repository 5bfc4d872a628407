import {useEffect, useState} from 'react';
import type {Me} from '@running-q/contract';
import {useMe} from '../api/account';
import {usePush} from '../contexts/PushContext';
import {installValue} from '../device/storage';
import ConfirmDialog from './ConfirmDialog';

const wasOffered = installValue<boolean>('offeredNotifications');

const reasonToAsk = (me: Me) =>
  (me.openQuestionId &&
    'Hear the moment a screened runner answers your question.') ||
  (me.applicationPending && 'Hear as soon as your application is decided.') ||
  (me.rank &&
    'Hear when you get a follow-up, or your answer is chosen as best.');

/** Offers notifications once an install, when the runner first has something to wait for. */
const PermissionPrompt = () => {
  const {permission, askPermission} = usePush();
  const reason = useMe(reasonToAsk);
  const [mayOffer, setMayOffer] = useState(false);

  useEffect(() => {
    wasOffered.read().then(offered => setMayOffer(!offered));
  }, []);

  if (!mayOffer || !reason || permission !== 'undetermined') {
    return null;
  }
  return (
    <ConfirmDialog
      title="Get notified?"
      message={reason}
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={askPermission}
      onClose={() => {
        setMayOffer(false);
        wasOffered.write(true);
      }}
    />
  );
};

export default PermissionPrompt;
