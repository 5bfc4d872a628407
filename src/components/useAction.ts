import {useRef, useState} from 'react';
import {isOutOfDate} from '../api/queryClient';

export type Action = {
  run: () => Promise<void>;
  isPending: boolean;
  failure: Error | null;
};

/** Runs something slow once at a time, and keeps its failure for showing. */
export const useAction = (work: () => Promise<unknown>): Action => {
  const [state, setState] = useState<Omit<Action, 'run'>>({
    isPending: false,
    failure: null,
  });
  // State would be too late for the second tap of a double tap.
  const isRunning = useRef(false);

  const run = async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({isPending: true, failure: null});
    const failure = await work().then(
      () => null,
      // The toast shows those.
      (error: Error) => (isOutOfDate(error) ? null : error),
    );
    isRunning.current = false;
    setState({isPending: false, failure});
  };

  return {...state, run};
};
