/**
 * app.json is the release configuration. APP_VARIANT=development allows INTERNET, which a debug
 * build needs to reach Metro, under separate identifiers that the app stores do not accept as
 * Patchline.
 */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'development') return config;
  const { name, scheme, ios, android } = config;
  return {
    ...config,
    name: `${name} Dev`,
    scheme: `${scheme}-dev`,
    ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
    android: {
      ...android,
      package: `${android.package}.dev`,
      blockedPermissions: android.blockedPermissions.filter(
        (permission) => permission !== 'android.permission.INTERNET',
      ),
    },
  };
};
