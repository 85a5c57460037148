import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/backup/accountSlice';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

const SignIn = () => {
  const account = useSelector(selectAccount);
  const [{ email, isCodeSent }, setProgress] = useState({ email: account.email ?? '', isCodeSent: false });

  if (isCodeSent) return <CodeForm email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailForm
      initialEmail={email}
      isTokenRejected={account.isTokenRejected}
      onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
    />
  );
};

export default SignIn;
