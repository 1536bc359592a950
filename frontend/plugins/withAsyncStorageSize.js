const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB by default, which is less than 50 large designs. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key: PROPERTY_KEY, value: '256' }];
    return gradleConfig;
  });
};
