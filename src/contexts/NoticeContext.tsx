import {useState, type ReactNode} from 'react';
import {requiredContext} from './required';

export type Notice = {tone: 'success' | 'error'; message: string};

const [NoticeContext, useShownNotice] = requiredContext<{
  notice: Notice | null;
}>('NoticeProvider');
// Apart, so that showing a notice renders the toast and nothing else.
const [ShowNoticeContext, useShowNotice] =
  requiredContext<(notice: Notice | null) => void>('NoticeProvider');
export {useShownNotice, useShowNotice};

/** For a failure that has no form to show it. */
export const useShowFailure = () => {
  const showNotice = useShowNotice();
  return ({message}: Error) => showNotice({tone: 'error', message});
};

const NoticeProvider = ({children}: {children: ReactNode}) => {
  const [notice, showNotice] = useState<Notice | null>(null);

  return (
    <ShowNoticeContext value={showNotice}>
      <NoticeContext value={{notice}}>{children}</NoticeContext>
    </ShowNoticeContext>
  );
};

export default NoticeProvider;
