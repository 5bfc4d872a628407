import {useMemo, useRef, useSyncExternalStore} from 'react';
import {
  hasCode,
  type ListRoute,
  type Page,
  type Reply,
  type Route,
} from '@running-q/contract';
import {
  onlineManager,
  queryOptions,
  useInfiniteQuery,
  useMutation,
} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {callApi, type AppCall} from './client';
import {
  firstPages,
  isCheapToRefetch,
  queryClient,
  STALE_MS,
  type Pages,
} from './queryClient';

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** A read is cached under its route and its arguments. */
export const readOf = <R extends Route>(route: R, call: AppCall<R>) =>
  queryOptions({queryKey: [route, call], queryFn: () => callApi(route, call)});

type ItemOf<R extends ListRoute> =
  Reply<R> extends Page<infer Item> ? Item : never;

export const useList = <R extends ListRoute, Item = ItemOf<R>>(
  route: R,
  call: AppCall<R> & {query?: object},
) => {
  const queryKey = [route, call];
  const {
    data,
    error,
    isPaused,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: async ({pageParam: cursor}) =>
      (await callApi(route, {
        ...call,
        query: {...call.query, cursor},
      })) as Reply<R> & Page<Item>,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const items = useMemo(
    () => data?.pages.flatMap((page: Page<Item>) => page.items),
    [data],
  );

  const startAgain = () => {
    if (onlineManager.isOnline()) {
      queryClient.setQueryData<Pages<Item>>(
        queryKey,
        pages => pages && firstPages(pages, 1),
      );
    }
    return refetch();
  };

  return {
    data: items,
    firstPage: data?.pages[0],
    error,
    isPaused,
    isLoadingMore: isFetchingNextPage,
    moreFailed: isFetchNextPageError,
    loadMore: async () => {
      if (hasNextPage && !isFetchingNextPage) {
        // Asking for the next page would cancel a refresh under way.
        if (queryClient.isFetching({queryKey, exact: true})) {
          await refetch({cancelRefetch: false});
        }
        await fetchNextPage({cancelRefetch: false});
      }
    },
    refetch: startAgain,
    /** For a return to the top: a list too long to keep itself fresh lets go of its tail. */
    shorten: () =>
      onlineManager.isOnline() &&
      !isCheapToRefetch({state: {data}}) &&
      startAgain(),
    refetchIfStale: () =>
      queryClient.refetchQueries(
        {
          queryKey,
          exact: true,
          predicate: query =>
            query.isStaleByTime(STALE_MS) && isCheapToRefetch(query),
        },
        {cancelRefetch: false},
      ),
  };
};

export type List<Item> = Omit<
  ReturnType<typeof useList<ListRoute, Item>>,
  'firstPage' | 'loadMore' | 'refetch'
> & {
  loadMore: () => unknown;
  refetch: () => Promise<unknown>;
};

type AfterWrite<R extends Route> = (reply: Reply<R>, call: AppCall<R>) => void;

const useSend = <R extends Route>(
  send: (call: AppCall<R>) => Promise<Reply<R>>,
  after?: AfterWrite<R>,
) =>
  useMutation({
    mutationFn: send,
    // Not returned, so that the screen moves on without waiting for refetches.
    onSuccess: (reply, call) => {
      after?.(reply, call);
    },
  }).mutateAsync;

/** For a write that does no harm when repeated. */
export const useWrite = <R extends Route>(route: R, after?: AfterWrite<R>) =>
  useSend<R>(call => callApi(route, call), after);

/** For a write that must happen once. Its key stays the same until it is known to have arrived, so a retry never posts twice. */
export const usePostOnce = <R extends Route>(
  route: R,
  after?: AfterWrite<R>,
) => {
  const key = useRef<string>(undefined);
  return useSend<R>(async call => {
    key.current ??= nanoid();
    try {
      const reply = await callApi(route, call, key.current);
      key.current = undefined;
      return reply;
    } catch (error) {
      if (hasCode(error, 'already_sent')) {
        key.current = undefined;
      }
      throw error;
    }
  }, after);
};

type Toggle = {
  /** Taps with the same name reach the server in order. */
  name: string;
  show: (isOn: boolean) => unknown;
  send: (isOn: boolean) => Promise<unknown>;
  /** Runs when the last tap has been answered. */
  afterwards: () => unknown;
};

/** A switch that flips at once, and flips back if the server does not follow. */
export const useToggle = ({name, show, send, afterwards}: Toggle) => {
  const taps = useRef({pending: 0, onServer: false}).current;
  return useMutation({
    scope: {id: name},
    mutationFn: send,
    onMutate: isOn => {
      if (taps.pending++ === 0) {
        taps.onServer = !isOn;
      }
      show(isOn);
    },
    onSettled: (_reply, error, isOn) => {
      taps.onServer = error ? taps.onServer : isOn;
      if (--taps.pending === 0) {
        show(taps.onServer);
        afterwards();
      }
    },
  }).mutateAsync;
};
