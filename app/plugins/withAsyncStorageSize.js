const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the AsyncStorage database limit on Android from the default 6 MB to `sizeMb`. */
module.exports = (config, { sizeMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    return { ...gradleConfig, modResults: [...otherProperties, { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) }] };
  });
