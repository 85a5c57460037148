import { Controller, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { clearAccount } from '../../store/backup/accountSlice';
import { requestSignInCode } from '../../store/backup/accountThunks';
import { showCodeForm } from '../../store/backup/signInSlice';
import Button from '../common/Button';
import Notice from '../common/Notice';
import StatusPanel from '../common/StatusPanel';
import TextField from '../common/TextField';
import { getErrorMessage, INVALID_EMAIL_MESSAGE } from './errorMessages';

// This catches typing mistakes without a request. The server has the complete rule.
const EMAIL_RULES = { validate: (email) => /^\S+@\S+\.\S+$/.test(email.trim()) || INVALID_EMAIL_MESSAGE };

const normalizeEmail = (email) => email.trim().toLowerCase();

const EmailForm = ({ initialEmail, isTokenRejected }) => {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });

  const submitForm = handleSubmit(async (values) => {
    const email = normalizeEmail(values.email);
    try {
      await dispatch(requestSignInCode(email));
      dispatch(showCodeForm(email));
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  // An email can arrive although its request timed out, or after the app was closed.
  const skipCodeRequest = handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    dispatch(showCodeForm(email));
  });

  const renderField = ({ field, fieldState }) => (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={submitForm}
    />
  );

  return (
    <>
      <StatusPanel
        icon="upload-cloud"
        title="Back up your sessions"
        message="Sign in to keep your history safe and restore it on another phone. CPR guidance never needs an account."
      />
      {isTokenRejected && (
        <Notice
          tone="warning"
          message="You were signed out because your sign-in expired or the account was deleted. Your sessions are still on this phone."
        />
      )}
      <Controller control={control} name="email" rules={EMAIL_RULES} render={renderField} />
      <Button label={formState.isSubmitting ? 'Sending…' : 'Email me a code'} isBusy={formState.isSubmitting} onPress={submitForm} />
      <Button label="I already have a code" variant="link" size="inline" onPress={skipCodeRequest} />
      {isTokenRejected && <Button label="Stay signed out" variant="link" size="inline" onPress={() => dispatch(clearAccount())} />}
    </>
  );
};

export default EmailForm;
