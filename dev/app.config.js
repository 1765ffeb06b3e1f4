const { expo } = require('../app.json');

// The rest of the config applies to native builds only, which run in the parent directory.
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
