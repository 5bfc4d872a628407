import {createRoot} from 'react-dom/client';

createRoot(document.getElementById('root')!).render(
  <h1>Running Q back office</h1>,
);
