const getAppConfig = require("../mobile/app.config.js");
const withoutDevClient = require("../mobile/plugins/withoutDevClient.js");

/** The app's configuration with the browser preview added, and identifiers that install beside a release. */
module.exports = (context) => {
  const config = getAppConfig(context);
  return {
    ...config,
    scheme: `${config.scheme}-dev`,
    platforms: [...config.platforms, "web"],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    plugins: config.plugins.filter((plugin) => plugin !== withoutDevClient),
    web: { output: "single", favicon: config.icon },
  };
};
