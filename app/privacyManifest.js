/* The iOS privacy manifest. It must agree with docs/privacy.md. */

const createApiType = (category, reasonCode) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reasonCode],
});

const createDataType = (typeName, { isLinkedToUser }) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${typeName}`,
  NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  NSPrivacyTracking: false,
  // The reason codes come from the manifests of React Native, AsyncStorage and the Expo modules, which call these APIs.
  NSPrivacyAccessedAPITypes: [
    createApiType('DiskSpace', 'E174.1'),
    createApiType('FileTimestamp', 'C617.1'),
    createApiType('SystemBootTime', '35F9.1'),
    createApiType('UserDefaults', 'CA92.1'),
  ],
  // A backed-up session counts as health data, and its note as user content.
  NSPrivacyCollectedDataTypes: [
    createDataType('EmailAddress', { isLinkedToUser: true }),
    createDataType('Health', { isLinkedToUser: true }),
    createDataType('OtherUserContent', { isLinkedToUser: true }),
    createDataType('OtherDiagnosticData', { isLinkedToUser: false }),
  ],
};
