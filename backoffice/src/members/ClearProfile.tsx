import type {Member} from '@running-q/contract/admin';
import {call} from '../api/client';
import Action, {NO_FIELDS} from '../forms/Action';

const ClearProfile = ({member: {id, nickname}}: {member: Member}) => (
  <Action
    label="Clear profile"
    harmful
    question={`Clear the profile of ${nickname}?`}
    done="Cleared the profile."
    schema={NO_FIELDS}
    send={() => call('POST /admin/users/:id/clear-profile', {id})}>
    <p>
      Their nickname is replaced, their introduction, goals and shoes are
      erased, and reports on the profile are resolved. This can't be undone.
    </p>
  </Action>
);

export default ClearProfile;
