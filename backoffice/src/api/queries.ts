import type {Call, Route} from '@running-q/contract';
import {MutationCache, QueryClient, useQuery} from '@tanstack/react-query';
import {call, type ImageRoute} from './client';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Nothing outlives its page: it is personal, and another administrator may have changed it.
    queries: {gcTime: 0, retry: false, networkMode: 'always'},
    // By default, a decision made offline would be sent later.
    mutations: {gcTime: 0, networkMode: 'always'},
  },
  mutationCache: new MutationCache({
    // After a refusal too, since most mean that the page is out of date.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  }),
});

export const queryFor = <R extends Route>(route: R, given: Call<R>) => ({
  queryKey: [route, given],
  queryFn: () => call(route, given),
});

export const useReply = <R extends Route>(route: R, given: Call<R>) =>
  useQuery(queryFor(route, given));

/** Fetches once and never refreshes, because the server records each view of an identity photo. */
export const useImage = (route: ImageRoute, id: string) =>
  useQuery({...queryFor(route, {id}), staleTime: 'static'});
