import {useFormContext, useFormState} from 'react-hook-form';
import {useProblem} from './useProblem';

/** Joins a control to the form around it. */
export const useField = (name: string) => {
  const {register, getFieldState} = useFormContext();
  const {error} = getFieldState(name, useFormState({name}));
  return {registration: register(name), ...useProblem(error?.message)};
};
