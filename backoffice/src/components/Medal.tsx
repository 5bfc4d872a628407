import type {Rank} from '@running-q/contract';

const Medal = ({rank}: {rank: Rank | null}) =>
  rank && (
    <span
      className="medal"
      data-rank={rank}
      role="img"
      aria-label={`Rank ${rank}`}>
      {rank}
    </span>
  );

export default Medal;
