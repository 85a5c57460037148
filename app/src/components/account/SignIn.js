import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/backup/accountSlice';
import { selectSignIn } from '../../store/backup/signInSlice';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

const SignIn = () => {
  const account = useSelector(selectAccount);
  const { email, isEnteringCode } = useSelector(selectSignIn);

  if (isEnteringCode) return <CodeForm email={email} />;
  return <EmailForm initialEmail={email ?? account.email ?? ''} isTokenRejected={account.isTokenRejected} />;
};

export default SignIn;
