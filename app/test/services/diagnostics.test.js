import { createDiagnostics } from '../../src/services/diagnostics';
import { allowLoggedErrors, assertNoUnexpectedErrors, fakeLogger, listLoggedErrors } from '../fakes/fakeLogger';

const ERROR = new Error('Contains ada@example.com');

const captureFailure = async () => {
  const backupApi = { sendDiagnostic: jest.fn() };
  const diagnostics = createDiagnostics({ backupApi, appInfo: { appVersion: '1.0.0', platform: 'ios' }, logger: fakeLogger });
  diagnostics.setEnabled(true);
  await diagnostics.captureErrors('share_failed', () => Promise.reject(ERROR));
  return backupApi;
};

it('passes the error to the logger', async () => {
  allowLoggedErrors('share_failed');

  await captureFailure();

  expect(listLoggedErrors()).toEqual([{ code: 'share_failed', error: ERROR }]);
});

it('sends only the code and the app version to the server', async () => {
  allowLoggedErrors('share_failed');

  const backupApi = await captureFailure();

  expect(backupApi.sendDiagnostic.mock.calls).toEqual([[{ code: 'share_failed', appVersion: '1.0.0', platform: 'ios' }]]);
});

it('fails a test that did not allow the error', async () => {
  await captureFailure();

  expect(assertNoUnexpectedErrors).toThrow('Unexpected error with code share_failed');
});
