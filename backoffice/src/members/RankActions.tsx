import {
  approval,
  withReason,
  type Member,
  type RankChange,
} from '@running-q/contract/admin';
import {call} from '../api/client';
import Action from '../forms/Action';
import RankField from '../forms/RankField';
import ReasonField from '../forms/ReasonField';

/** The route reads no rank as a revocation, so here one must be chosen. */
const rankWithReason = approval.extend(withReason.shape);

const RankActions = ({member: {id, nickname, rank}}: {member: Member}) => {
  const setRank = (body: RankChange) =>
    call('PUT /admin/users/:id/rank', {id, body});
  return (
    <>
      <Action
        label={rank ? 'Change rank' : 'Give back a rank'}
        question={`Which rank should ${nickname} hold?`}
        done={`${nickname} has a new rank.`}
        schema={rankWithReason}
        send={setRank}>
        <p>
          They are told, with your reason. Past answers keep the rank they were
          written with.
        </p>
        <RankField except={rank} />
        <ReasonField />
      </Action>
      {rank && (
        <Action
          label="Revoke rank"
          harmful
          question={`Revoke the rank of ${nickname}?`}
          done={`Revoked the rank of ${nickname}.`}
          schema={withReason}
          send={({reason}) => setRank({rank: null, reason})}>
          <p>
            They can no longer answer, and are told your reason. Their answers
            and points stay, and you can give a rank back.
          </p>
          <ReasonField />
        </Action>
      )}
    </>
  );
};

export default RankActions;
