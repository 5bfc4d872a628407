import type {Call, ListRoute} from '@running-q/contract';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {navigate, useHistoryState} from 'wouter/use-browser-location';
import {queryFor} from './queries';

/** The cursors that led to the page on show. Kept in the history entry, they survive Back and a reload, and a new filter drops them. */
export const useCursorTrail = () => useHistoryState<string[] | null>() ?? [];

export const followTrail = (trail: string[]) =>
  navigate(window.location.href, {state: trail});

export const usePagedList = <R extends ListRoute>(
  route: R,
  given: Call<R> & {query?: object},
) => {
  const cursor = useCursorTrail().at(-1);
  return useQuery({
    ...queryFor<R>(route, {...given, query: {...given.query, cursor}}),
    placeholderData: keepPreviousData,
  });
};
