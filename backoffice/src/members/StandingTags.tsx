import type {Member} from '@running-q/contract/admin';

const StandingTags = ({
  member: {role, screened, rank, suspensionReason},
}: {
  member: Member;
}) => (
  <>
    {role === 'admin' && <span className="tag">Administrator</span>}
    {screened && !rank && <span className="tag caution">Rank revoked</span>}
    {suspensionReason && <span className="tag bad">Suspended</span>}
  </>
);

export default StandingTags;
