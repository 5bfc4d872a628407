import {useEffect, useReducer} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {toCharacters} from '@running-q/contract';
import {readDraft, saveDraft} from '../../api/drafts';
import Button from '../Button';
import Callout from '../Callout';
import Text from '../Text';

type Props = {
  name: string;
  /** What did get posted in its place. */ posted?: string | null;
};

/** Text that can no longer be sent stays readable, to copy from, until its writer lets it go. */
const UnsentDraft = ({name, posted}: Props) => {
  // The draft may have changed in the editor, on top of this screen.
  useIsFocused();
  const [, render] = useReducer(count => count + 1, 0);
  const draft = readDraft<{body?: string; text?: string}>(name);
  const text = toCharacters(draft?.body ?? draft?.text ?? '').join('');
  const wasPosted = text === posted;

  // The post arrived though its reply did not, so nothing else has discarded the draft.
  useEffect(() => {
    if (wasPosted) {
      saveDraft(name, null);
    }
  }, [wasPosted, name]);

  if (text === '' || wasPosted) {
    return null;
  }
  return (
    <Callout
      tone="highlight"
      icon="pen"
      message="You wrote this, but it wasn't sent:">
      <Text selectable>{text}</Text>
      <Button
        kind="link"
        label="Discard"
        onPress={() => {
          saveDraft(name, null);
          render();
        }}
      />
    </Callout>
  );
};

export default UnsentDraft;
