import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatOffset } from '../../helpers/format';
import { useCountdown } from '../../hooks/useCountdown';
import { requestSignInCode, signIn } from '../../store/backup/accountThunks';
import { showEmailForm } from '../../store/backup/signInSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import StatusPanel from '../common/StatusPanel';
import CodeField, { CODE_LENGTH } from './CodeField';
import { getErrorMessage } from './errorMessages';

const RESEND_DELAY_SEC = 30;
const CODE_RULES = { validate: (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.` };

const CodeForm = ({ email }) => {
  const dispatch = useDispatch();
  const { clearErrors, control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  const showError = (error) => setError('code', { message: getErrorMessage(error) });

  const submitForm = handleSubmit(({ code }) => dispatch(signIn({ email, code })).catch(showError));

  const resendCode = () => {
    reset();
    restartCountdown();
    dispatch(requestSignInCode(email)).catch(showError);
  };

  const renderField = ({ field, fieldState }) => {
    const changeCode = (code) => {
      clearErrors();
      field.onChange(code);
    };
    return <CodeField value={field.value} error={fieldState.error?.message} onChange={changeCode} onSubmit={submitForm} />;
  };

  return (
    <>
      <StatusPanel
        icon="mail"
        title="Enter your code"
        message={`Check ${email} for an email with ${CODE_LENGTH} digits. A code works for 10 minutes.`}
      />
      <Controller control={control} name="code" rules={CODE_RULES} render={renderField} />
      <Button label="Sign in" isBusy={formState.isSubmitting} onPress={submitForm} />
      <View style={styles.links}>
        <Button label="Change email" variant="link" size="inline" onPress={() => dispatch(showEmailForm())} />
        {remainingSec > 0 ? (
          <AppText variant="secondary" color="textMuted" isTabular>
            Send again in {formatOffset(remainingSec)}
          </AppText>
        ) : (
          <Button label="Send again" variant="link" size="inline" onPress={resendCode} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

export default CodeForm;
