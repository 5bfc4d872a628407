import type {Me} from '@running-q/contract';
import {createContext, use, type PropsWithChildren} from 'react';
import {useReply} from '../api/queries';
import Loaded from '../components/Loaded';
import Doorway from './Doorway';
import {signOut} from './requests';

const AdministratorContext = createContext<Me | null>(null);

export const useAdministrator = () => {
  const administrator = use(AdministratorContext);
  if (!administrator) {
    throw new Error('useAdministrator needs <AdministratorsOnly> above it.');
  }
  return administrator;
};

const AdministratorsOnly = ({children}: PropsWithChildren) => {
  const me = useReply('GET /me', {});

  if (me.data?.role === 'admin' && !me.data.suspensionReason) {
    return (
      <AdministratorContext value={me.data}>{children}</AdministratorContext>
    );
  }
  return (
    <Doorway>
      <Loaded query={me}>
        {({email, role, suspensionReason}) => (
          <>
            <h1>Administrators only</h1>
            <p>
              <strong>{email}</strong>{' '}
              {role === 'admin'
                ? `is suspended until another administrator reinstates it. The reason: ${suspensionReason}`
                : 'is not an administrator. Ask whoever runs the server for access, or sign in with another address.'}
            </p>
            <button className="button filled" onClick={signOut}>
              Sign out
            </button>
          </>
        )}
      </Loaded>
    </Doorway>
  );
};

export default AdministratorsOnly;
