import {useId, type ReactNode} from 'react';

type Props = {title: string; aside?: ReactNode; children: ReactNode};

const Section = ({title, aside, children}: Props) => {
  const titleId = useId();
  return (
    <section className="card stack" aria-labelledby={titleId}>
      <header className="row spread">
        <h2 id={titleId}>{title}</h2>
        {aside}
      </header>
      {children}
    </section>
  );
};

export default Section;
