import {withReason, type Member} from '@running-q/contract/admin';
import {call} from '../api/client';
import Action, {NO_FIELDS} from '../forms/Action';
import ReasonField from '../forms/ReasonField';

// The keys keep an open dialog from turning into its opposite when another administrator acts first.
const Suspension = ({
  member: {id, nickname, suspensionReason},
}: {
  member: Member;
}) =>
  suspensionReason ? (
    <Action
      key="reinstate"
      label="Reinstate"
      question={`Reinstate ${nickname}?`}
      done={`Reinstated ${nickname}.`}
      schema={NO_FIELDS}
      send={() => call('POST /admin/users/:id/reinstate', {id})}>
      <p>They can post again at once.</p>
    </Action>
  ) : (
    <Action
      key="suspend"
      label="Suspend"
      harmful
      question={`Suspend ${nickname}?`}
      done={`Suspended ${nickname}.`}
      schema={withReason}
      send={body => call('POST /admin/users/:id/suspend', {id, body})}>
      <p>
        Until they are reinstated, they can only read, sign out and withdraw.
        They can see your reason.
      </p>
      <ReasonField />
    </Action>
  );

export default Suspension;
