import {useEffect, useRef, type ReactNode} from 'react';

type Props = {
  title: string;
  /** Beside the title. */
  badges?: ReactNode;
  /** Under the title. */
  summary: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
};

const Page = ({title, badges, summary, actions, children}: Props) => {
  const heading = useRef<HTMLHeadingElement>(null);

  // Keyboards and screen readers start a new page from its top.
  useEffect(() => heading.current?.focus(), []);

  return (
    <>
      <title>{`${title} · Running Q back office`}</title>
      <header className="page-header">
        <div>
          <div className="row">
            <h1 ref={heading} tabIndex={-1}>
              {title}
            </h1>
            {badges}
          </div>
          <p className="muted">{summary}</p>
        </div>
        {actions}
      </header>
      {children}
    </>
  );
};

export default Page;
