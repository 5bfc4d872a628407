import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import Desk from './Desk';
import './stage.css';

createRoot(document.getElementById('stage') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <iframe title="First phone" src="phone.html?phone=first" />
    <iframe title="Second phone" src="phone.html?phone=second" />
    <Desk />
  </QueryClientProvider>,
);
