import {useId, type PropsWithChildren} from 'react';

const showModally = (dialog: HTMLDialogElement) => {
  dialog.showModal();
  // Closing, unlike removal, hands the focus back to the button that opened it.
  return () => dialog.close();
};

type Props = PropsWithChildren<{title: string; onClose: () => void}>;

const Dialog = ({title, onClose, children}: Props) => {
  const titleId = useId();
  return (
    <dialog
      ref={showModally}
      className="card stack"
      aria-labelledby={titleId}
      onClose={onClose}>
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
};

export default Dialog;
