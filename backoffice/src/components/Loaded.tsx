import {hasCode} from '@running-q/contract';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import Alert from './Alert';

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** Shown when the server no longer has the thing. */
  gone?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** A failed refresh leaves the content in place, and with it whatever was being typed. */
const Loaded = <Data,>({query, gone, children}: Props<Data>) => {
  const {data, error, isPending, refetch} = query;
  if (isPending) {
    return <p className="loading">Loading…</p>;
  }
  if (gone && hasCode(error, 'not_found')) {
    return gone;
  }
  return (
    <>
      {error && (
        <Alert>
          {error.message}
          <button className="button" onClick={() => refetch()}>
            Try again
          </button>
        </Alert>
      )}
      {data && children(data)}
    </>
  );
};

export default Loaded;
