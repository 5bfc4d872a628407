import type {ReactNode} from 'react';
import type {Person} from '@running-q/contract';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import Card from '../Card';
import Row from '../Row';
import Byline from './Byline';

type Props = {item: Person & {selfIntro?: string}; children?: ReactNode};

const PersonCard = ({item: person, children}: Props) => (
  <Card style={styles.card}>
    <Row wrap>
      <Byline person={person} note={person.selfIntro} />
      {children}
    </Row>
  </Card>
);

export default PersonCard;

const styles = StyleSheet.create({
  card: {padding: space.md},
});
