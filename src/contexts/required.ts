import {createContext, useContext} from 'react';

/** A context, and a hook for it that throws outside its provider. */
export const requiredContext = <Value>(providerName: string) => {
  const Context = createContext<Value | null>(null);
  const useValue = () => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`This component must be inside a ${providerName}.`);
    }
    return value;
  };
  return [Context, useValue] as const;
};
