import {useEffect, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {colors, radii, space} from '../theme';
import {inputLook} from './form/inputLook';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const PAUSE_MS = 250;

type Props = {
  placeholder: string;
  disabled: boolean;
  onSearch: (keywords: string) => void;
};

/** Searches whenever typing pauses. */
const KeywordField = ({placeholder, disabled, onSearch}: Props) => {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Row style={[inputLook.box, styles.box]}>
      <Icon name="search" />
      <TextInput
        aria-label="Keywords"
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        value={text}
        onChangeText={setText}
        editable={!disabled}
        enterKeyHint="search"
        autoCapitalize="none"
        style={[inputLook.text, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon="times"
          label="Clear keywords"
          onPress={() => setText('')}
        />
      )}
    </Row>
  );
};

export default KeywordField;

const styles = StyleSheet.create({
  box: {paddingLeft: space.md, borderRadius: radii.search},
  input: {flex: 1, minWidth: 0, minHeight: 46},
});
