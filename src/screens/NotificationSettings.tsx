import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import Button from '../components/Button';
import Callout from '../components/Callout';
import Card from '../components/Card';
import Header from '../components/Header';
import Heading from '../components/Heading';
import Hint from '../components/Hint';
import InstantDeliverySwitch from '../components/InstantDeliverySwitch';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import Text from '../components/Text';
import {timeAgo} from '../components/wording';
import {usePush} from '../contexts/PushContext';
import {useSession} from '../contexts/SessionContext';
import {lastCheckedAt} from '../push/delivery';

const IOS_BACKGROUND =
  'When the app is closed, it can check only when iOS lets it, which may take hours, and never after you swipe the app away. Whatever you missed arrives when you open it.';
const ANDROID_BACKGROUND =
  'When the app is closed, it checks every 15 minutes at best, and less often while Android saves battery.';

const NotificationSettings = () => {
  const session = useSession();
  const {permission, checksInBackground, askPermission, openSettings} =
    usePush();
  const [checkedAt, setCheckedAt] = useState<number | null>(null);
  const isOn = permission === 'granted';

  useEffect(() => {
    lastCheckedAt.read(session).then(setCheckedAt);
  }, [session]);

  return (
    <Screen header={<Header title="Notification Settings" />}>
      <Scroller>
        <Card>
          <Row spread wrap>
            <Heading>Notifications</Heading>
            <Text size="title" bold ink={isOn ? 'success' : 'error'}>
              {isOn ? 'On' : 'Off'}
            </Text>
          </Row>
          <Hint>
            For new answers, follow-ups, replies, best answers and screening
            results. The Notifications tab lists them either way.
          </Hint>
          {permission === 'undetermined' && (
            <Button
              label="Turn on notifications"
              icon="bell"
              onPress={askPermission}
            />
          )}
          <Button
            kind="outline"
            label="Open device settings"
            onPress={openSettings}
          />
        </Card>

        <Card>
          <Heading>When they arrive</Heading>
          <Text>While the app is open, at once.</Text>
          <Text>
            {Platform.OS === 'ios' ? IOS_BACKGROUND : ANDROID_BACKGROUND}
          </Text>
          {!checksInBackground && (
            <Callout
              tone="highlight"
              message="Background App Refresh is off, so nothing arrives while the app is closed."
            />
          )}
          <Hint>
            {checkedAt
              ? `Last checked ${timeAgo(checkedAt)}.`
              : 'Not checked yet.'}
          </Hint>
        </Card>

        {Platform.OS !== 'ios' && <InstantDeliverySwitch />}
      </Scroller>
    </Screen>
  );
};

export default NotificationSettings;
