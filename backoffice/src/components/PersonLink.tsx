import type {Person} from '@running-q/contract';
import {Link} from 'wouter';
import Medal from './Medal';

type Props = {
  person: Person;
  /** Their member page, unless given. */
  href?: string;
  /** Makes the whole table row open the link. */
  coversRow?: boolean;
};

const PersonLink = ({
  person: {id, nickname, rank},
  href = `/members/${id}`,
  coversRow,
}: Props) => (
  <span className="person">
    {id ? (
      <Link href={href} data-covers-row={coversRow} dir="auto">
        {nickname}
      </Link>
    ) : (
      <span className="muted">{nickname}</span>
    )}
    <Medal rank={rank} />
  </span>
);

export default PersonLink;
