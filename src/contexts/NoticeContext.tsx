import {useEffect, useState, type ReactNode} from 'react';
import {isOutOfDate, queryClient} from '../api/queryClient';
import {requiredContext} from './required';

export type Notice = {tone: 'success' | 'error'; message: string};

const [NoticeContext, useShownNotice] = requiredContext<{
  notice: Notice | null;
}>('NoticeProvider');
// Apart, so that showing a notice renders the toast and nothing else.
const [ShowNoticeContext, useShowNotice] =
  requiredContext<(notice: Notice | null) => void>('NoticeProvider');
export {useShownNotice, useShowNotice};

const NoticeProvider = ({children}: {children: ReactNode}) => {
  const [notice, showNotice] = useState<Notice | null>(null);

  // The refresh after such a refusal may take the form away, so its message cannot live there.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        const error =
          event.type === 'updated' &&
          event.action.type === 'error' &&
          (event.action.error as Error);
        if (error && (event.mutation.meta?.hasNoForm || isOutOfDate(error))) {
          showNotice({tone: 'error', message: error.message});
        }
      }),
    [],
  );

  return (
    <ShowNoticeContext value={showNotice}>
      <NoticeContext value={{notice}}>{children}</NoticeContext>
    </ShowNoticeContext>
  );
};

export default NoticeProvider;
