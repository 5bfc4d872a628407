import type {PropsWithChildren} from 'react';

const Alert = ({children}: PropsWithChildren) => (
  <div className="note bad row spread" role="alert">
    {children}
  </div>
);

export default Alert;
