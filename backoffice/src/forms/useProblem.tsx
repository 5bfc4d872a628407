import {useId} from 'react';

/** A field's error message, and the attributes that tie its control to it. */
export const useProblem = (message: string | undefined) => {
  const id = useId();
  return {
    marks: message ? {'aria-invalid': true, 'aria-describedby': id} : {},
    problem: message && (
      <p id={id} className="problem" role="alert">
        {message}
      </p>
    ),
  };
};
