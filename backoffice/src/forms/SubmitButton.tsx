import type {PropsWithChildren} from 'react';
import {useFormState} from 'react-hook-form';

type Props = PropsWithChildren<{harmful?: boolean}>;

const SubmitButton = ({harmful, children}: Props) => {
  const {isSubmitting} = useFormState();
  return (
    <button
      className="button filled"
      data-harmful={harmful}
      aria-disabled={isSubmitting}>
      {children}
    </button>
  );
};

export default SubmitButton;
