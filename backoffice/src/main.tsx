import './zodWithoutEval';
import './styles/index.css';
import {QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {Router} from 'wouter';
import {queryClient} from './api/queries';
import App from './App';
import Announcer from './components/Announcer';

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/backoffice">
      <Announcer>
        <App />
      </Announcer>
    </Router>
  </QueryClientProvider>,
);
