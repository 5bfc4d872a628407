import {useState} from 'react';
import {WITHDRAWN_NICKNAME} from '@running-q/contract';
import {withdrawAccount} from '../api/account';
import Button from '../components/Button';
import Card from '../components/Card';
import ConfirmDialog from '../components/ConfirmDialog';
import Header from '../components/Header';
import Heading from '../components/Heading';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import Text from '../components/Text';
import {useShowNotice} from '../contexts/NoticeContext';
import {useSession} from '../contexts/SessionContext';

const Withdrawal = () => {
  const session = useSession();
  const showNotice = useShowNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen header={<Header title="Withdrawal" />}>
      <Scroller>
        <Card>
          <Heading>What is deleted</Heading>
          <Text>
            Your sign-in, profile, rank, applications, follows, blocks and
            notifications. You lose your points, and an open question with no
            answers is cancelled.
          </Text>
        </Card>
        <Card>
          <Heading>What stays</Heading>
          <Text>
            Your answers and your answered questions stay readable, under the
            name "{WITHDRAWN_NICKNAME}".
          </Text>
        </Card>
        <Button
          kind="danger"
          label="Withdraw my account"
          onPress={() => setIsConfirming(true)}
        />
      </Scroller>
      {isConfirming && (
        <ConfirmDialog
          danger
          title="Delete your account for good?"
          message="This can't be undone."
          confirmLabel="Delete account"
          onConfirm={() =>
            withdrawAccount(session).then(() =>
              showNotice({
                tone: 'success',
                message: 'Your account has been deleted.',
              }),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default Withdrawal;
