import { EMAIL } from '../fakes/fakeBackupApi';
import { SIGN_IN_CODE } from '../fakes/fakeBackupServer';
import { enterText, launchApp, pressButton, pressButtons } from './app';

export const openAccount = () => pressButtons('Settings', 'Account');

export const requestCode = async (email = EMAIL) => {
  await enterText('Email', email);
  await pressButton('Email me a code');
};

export const submitCode = async (code = SIGN_IN_CODE) => {
  await enterText('Sign-in code', code);
  await pressButton('Sign in');
};

/** Launches the app, signs in and returns to Home. */
export const launchSignedIn = async (options) => {
  const phone = await launchApp(options);
  await openAccount();
  await requestCode();
  await submitCode();
  await pressButtons('Back', 'Back');
  return phone;
};
