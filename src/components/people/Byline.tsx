import {useNavigation} from '@react-navigation/native';
import type {Person} from '@running-q/contract';
import {StyleSheet, View} from 'react-native';
import Column from '../Column';
import Hint from '../Hint';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';
import Avatar from './Avatar';

type Props = {person: Person; note?: string};

/** Who wrote something. It opens their profile, unless they have withdrawn. */
const Byline = ({person: {id, nickname, rank}, note}: Props) => {
  const navigation = useNavigation();
  const content = (
    <Row>
      <Avatar rank={rank} />
      <Column fill>
        <Text bold ink={id ? 'primary' : 'secondaryText'}>
          {nickname}
        </Text>
        {Boolean(note) && <Hint numberOfLines={3}>{note}</Hint>}
      </Column>
    </Row>
  );
  return id ? (
    <Tappable
      onPress={() => navigation.navigate('UserProfile', {userId: id})}
      style={styles.byline}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.byline}>{content}</View>
  );
};

export default Byline;

const styles = StyleSheet.create({
  byline: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});
