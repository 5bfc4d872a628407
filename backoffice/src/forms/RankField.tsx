import {RANKS, type Rank} from '@running-q/contract';
import Medal from '../components/Medal';
import {useField} from './useField';

type Props = {suggested?: Rank | null; except?: Rank | null};

const RankField = ({suggested, except}: Props) => {
  const {registration, marks, problem} = useField('rank');
  return (
    <div className="field">
      <div className="row" role="radiogroup" aria-label="Rank" {...marks}>
        {RANKS.filter(rank => rank !== except).map(rank => (
          <label key={rank} className="chip">
            <input
              type="radio"
              value={rank}
              aria-keyshortcuts={rank}
              {...registration}
            />
            <Medal rank={rank} />
            {rank === suggested && 'Suggested'}
          </label>
        ))}
      </div>
      {problem}
    </div>
  );
};

export default RankField;
