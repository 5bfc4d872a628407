import {useState} from 'react';
import Alert from '../components/Alert';
import AddressForm from './AddressForm';
import CodeForm from './CodeForm';
import Doorway from './Doorway';

const SignInPage = ({expired}: {expired: boolean}) => {
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  return (
    <Doorway>
      <h1>Sign in</h1>
      {expired && (
        <Alert>Your sign-in has ended. Sign in again to go on.</Alert>
      )}
      {mailedTo ? (
        <CodeForm email={mailedTo} onBack={() => setMailedTo(null)} />
      ) : (
        <AddressForm onMailed={setMailedTo} />
      )}
    </Doorway>
  );
};

export default SignInPage;
