import {useState} from 'react';
import {RANKS} from '@running-q/contract';
import {Image, StyleSheet} from 'react-native';
import logo from '../assets/logo.png';
import Column from '../components/Column';
import Medal from '../components/people/Medal';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import CodeForm from '../components/signIn/CodeForm';
import EmailForm from '../components/signIn/EmailForm';
import GoogleButton from '../components/signIn/GoogleButton';
import Text from '../components/Text';
import {space} from '../theme';

const SignIn = () => {
  const [{email, awaitsCode}, setStep] = useState({
    email: '',
    awaitsCode: false,
  });
  return (
    <Screen>
      <Scroller>
        <Column gap="md" style={styles.page}>
          <Column centered gap="sm" style={styles.welcome}>
            <Image aria-hidden source={logo} style={styles.logo} />
            <Text role="heading" size="display" bold centered>
              Running Q Community
            </Text>
            <Text centered ink="secondaryText">
              Ask anything about running. Only screened runners answer.
            </Text>
            <Row>
              {RANKS.map(rank => (
                <Medal key={rank} rank={rank} size={36} />
              ))}
            </Row>
          </Column>
          {awaitsCode ? (
            <CodeForm
              email={email}
              onBack={() => setStep({email, awaitsCode: false})}
            />
          ) : (
            <>
              <EmailForm
                lastEmail={email}
                onCodeSent={sentTo =>
                  setStep({email: sentTo, awaitsCode: true})
                }
              />
              <GoogleButton />
            </>
          )}
        </Column>
      </Scroller>
    </Screen>
  );
};

export default SignIn;

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm},
  welcome: {marginBottom: space.md},
  logo: {width: 80, height: 80},
});
