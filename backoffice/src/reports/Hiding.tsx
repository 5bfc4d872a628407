import {withReason} from '@running-q/contract/admin';
import {call} from '../api/client';
import Action, {NO_FIELDS} from '../forms/Action';
import ReasonField from '../forms/ReasonField';

const EFFECT_OF_HIDING = {
  question: 'Only its author will see it, and they can ask another.',
  answer: "It keeps its slot and its points, and can't be chosen as best.",
};

const PHRASES = {
  Spam: 'This is advertising or spam.',
  Abusive: 'This is abusive towards other runners.',
  Dangerous: 'This advice could hurt someone who follows it.',
};

type Props = {content: 'question' | 'answer'; id: string; isHidden: boolean};

const Hiding = ({content, id, isHidden}: Props) =>
  isHidden ? (
    <Action
      key="restore"
      label={`Restore ${content}`}
      question={`Restore this ${content}?`}
      done={`Restored the ${content}.`}
      schema={NO_FIELDS}
      send={() => call(`POST /admin/${content}s/:id/restore`, {id})}>
      <p>Members can read it again.</p>
    </Action>
  ) : (
    <Action
      key="hide"
      label={`Hide ${content}`}
      harmful
      question={`Hide this ${content}?`}
      done={`Hid the ${content}.`}
      schema={withReason}
      send={body => call(`POST /admin/${content}s/:id/hide`, {id, body})}>
      <p>
        {EFFECT_OF_HIDING[content]} Its reports move to Resolved, where you can
        restore it.
      </p>
      <ReasonField phrases={PHRASES} />
    </Action>
  );

export default Hiding;
