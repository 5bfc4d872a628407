import type {Answer} from '@running-q/contract';
import {StyleSheet} from 'react-native';
import {useAskFollowUp, useReply} from '../../api/answers';
import {DRAFT_NAMES} from '../../api/drafts';
import {colors, radii, space} from '../../theme';
import Column from '../Column';
import Hint from '../Hint';
import Text from '../Text';
import ThreadComposer from './ThreadComposer';
import UnsentDraft from './UnsentDraft';

const Message = ({from, text}: {from: string; text: string}) => (
  <Column>
    <Text size="small" bold ink="primary">
      {from}
    </Text>
    <Text selectable>{text}</Text>
  </Column>
);

/** An answer's one follow-up and its one reply, with a box for whoever's turn it is. */
const FollowUpThread = ({answer}: {answer: Answer}) => {
  const {id, answerer, followUp, can} = answer;
  const askFollowUp = useAskFollowUp(answer);
  const reply = useReply(answer);

  if (!followUp) {
    return can.followUp ? (
      <ThreadComposer
        kind="followUp"
        draftName={DRAFT_NAMES.followUp(id)}
        label={`Follow-up to ${answerer.nickname}`}
        onSend={body => askFollowUp({id, body})}
      />
    ) : (
      <UnsentDraft name={DRAFT_NAMES.followUp(id)} />
    );
  }
  return (
    <Column gap="sm" style={styles.thread}>
      <Message from="Follow-up" text={followUp.questionText} />
      <UnsentDraft
        name={DRAFT_NAMES.followUp(id)}
        posted={followUp.questionText}
      />
      {can.reply ? (
        <ThreadComposer
          kind="reply"
          draftName={DRAFT_NAMES.reply(id)}
          label="Reply to follow-up"
          onSend={body => reply({id: followUp.id, body})}
        />
      ) : (
        <>
          {followUp.replyText === null ? (
            <Hint>No reply yet.</Hint>
          ) : (
            <Message
              from={`${answerer.nickname} replied`}
              text={followUp.replyText}
            />
          )}
          <UnsentDraft
            name={DRAFT_NAMES.reply(id)}
            posted={followUp.replyText}
          />
        </>
      )}
    </Column>
  );
};

export default FollowUpThread;

const styles = StyleSheet.create({
  thread: {
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.tintedCard,
  },
});
