import Button from '../components/Button';
import Card from '../components/Card';
import Header from '../components/Header';
import Heading from '../components/Heading';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import Text from '../components/Text';
import {MEDICAL_DISCLAIMER} from '../components/wording';
import type {ScreenProps} from '../navigation/routes';

const TERMS = {
  'Not medical advice': `${MEDICAL_DISCLAIMER} Screening checks a runner's results and identity, not any medical training. You decide what to try, at your own risk.`,
  'What you post':
    'Every member can read your questions, answers and public profile. Post only what is yours to share. No spam, no abuse, and nothing that could put a runner in danger.',
  Moderation:
    'Administrators read reports. They may hide content, clear a profile, change or revoke a rank, and suspend an account.',
  Points:
    "Points reflect activity and nothing else. They can't be bought or cashed in.",
  'Your data':
    'Your email address is used only to sign you in. An identity photo is seen only by administrators, and is deleted when your application is decided. Approved achievements are public.',
  Leaving:
    'You can withdraw at any time on My Page. Your account and profile are deleted; your answers and answered questions stay, under the name "Withdrawn user".',
};

const Terms = ({navigation}: ScreenProps<'Terms'>) => (
  <Screen header={<Header title="Terms" />}>
    <Scroller>
      {Object.entries(TERMS).map(([heading, text]) => (
        <Card key={heading}>
          <Heading>{heading}</Heading>
          <Text>{text}</Text>
        </Card>
      ))}
      <Button label="Done" onPress={navigation.goBack} />
    </Scroller>
  </Screen>
);

export default Terms;
