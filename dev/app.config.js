const { getConfig } = require('expo/config');
const path = require('node:path');

const { name, slug, scheme, version, userInterfaceStyle, backgroundColor, ios, android, extra } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Native projects are built from the repository root, so the dev server needs no plugins or icons.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra,
};
