import {followUpText, LENGTHS, replyText} from '@running-q/contract';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import ActionButton from '../ActionButton';
import TextField from '../form/TextField';
import {useDraftForm} from '../form/useSchemaForm';
import {useSubmit} from '../form/useSubmit';

const KINDS = {
  followUp: {
    schema: followUpText,
    placeholder: 'You can ask one follow-up question.',
    sendLabel: 'Send follow-up',
  },
  reply: {
    schema: replyText,
    placeholder: 'You can reply once.',
    sendLabel: 'Send reply',
  },
};

type Props = {
  kind: keyof typeof KINDS;
  draftName: string;
  label: string;
  onSend: (body: {text: string}) => Promise<unknown>;
};

/** The box for a follow-up or its reply. It stays small until something is typed. */
const ThreadComposer = ({kind, draftName, label, onSend}: Props) => {
  const {schema, placeholder, sendLabel} = KINDS[kind];
  const form = useDraftForm(draftName, schema, {text: ''});
  const isStarted = useWatch({
    control: form.control,
    compute: ({text}) => text !== '',
  });
  const send = useSubmit(form, body => onSend(body).then(form.discardDraft));

  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={label}
        placeholder={placeholder}
        multiline
        length={isStarted ? LENGTHS[kind] : undefined}
        style={!isStarted && styles.small}
      />
      {isStarted && (
        <ActionButton action={send} icon="paper-plane" label={sendLabel} />
      )}
    </>
  );
};

export default ThreadComposer;

const styles = StyleSheet.create({
  small: {minHeight: 48},
});
