import {followTrail, useCursorTrail} from '../api/usePagedList';
import Icon from './Icon';

type Props = {nextCursor: string | null; isTurning: boolean};

const Pager = ({nextCursor, isTurning}: Props) => {
  const trail = useCursorTrail();
  const previous = trail.length > 0 ? trail.slice(0, -1) : null;
  const next = nextCursor ? [...trail, nextCursor] : null;

  // `disabled` would drop the keyboard's focus at each turn.
  const turningTo = (destination: string[] | null) => ({
    'aria-disabled': !destination || isTurning,
    onClick: () => {
      if (destination && !isTurning) {
        followTrail(destination);
        window.scrollTo({top: 0});
      }
    },
  });

  return (
    (previous || next) && (
      <nav className="row pager" aria-label="Pages">
        <button className="button" {...turningTo(previous)}>
          <Icon name="chevron-left" /> Previous
        </button>
        <span aria-live="polite">Page {trail.length + 1}</span>
        <button className="button" {...turningTo(next)}>
          Next <Icon name="chevron-right" />
        </button>
      </nav>
    )
  );
};

export default Pager;
