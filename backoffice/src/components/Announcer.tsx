import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import Icon from './Icon';

const SHOWN_MS = 6000;

const AnnounceContext = createContext<(news: string) => void>(() => {});

/** Says what an action did, in a notice that stays across a change of page. */
export const useAnnounce = () => use(AnnounceContext);

const Announcer = ({children}: PropsWithChildren) => {
  const [news, setNews] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setNews(''), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news]);

  return (
    <AnnounceContext value={setNews}>
      {children}
      <div role="status">
        {news && (
          <p className="toast">
            <Icon name="check" /> {news}
          </p>
        )}
      </div>
    </AnnounceContext>
  );
};

export default Announcer;
