import {useState, type PropsWithChildren} from 'react';

/** Its content is mounted, and so fetched, only while it is open. */
const Disclosure = ({
  summary,
  children,
}: PropsWithChildren<{summary: string}>) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <details onToggle={event => setOpen(event.currentTarget.open)}>
      <summary>{summary}</summary>
      {isOpen && children}
    </details>
  );
};

export default Disclosure;
