import {ApiError} from '@running-q/contract';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useAction} from '../useAction';

/** Checks a form and sends it. The server's field errors go under their fields; any other is the action's failure. */
export const useSubmit = <Typed extends FieldValues, Parsed>(
  {handleSubmit, getValues, setError}: UseFormReturn<Typed, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
) =>
  useAction(() =>
    handleSubmit(send)().catch(error => {
      const problems = Object.entries(
        (error instanceof ApiError && error.fields) || {},
      ) as [FieldPath<Typed>, string][];
      const placed = problems.filter(([name]) => getValues(name) !== undefined);
      placed.forEach(([name, message]) =>
        setError(name, {message}, {shouldFocus: true}),
      );
      if (placed.length === 0) {
        throw error;
      }
    }),
  );
