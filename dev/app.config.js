const getAppConfig = require("../mobile/app.config.js");

/** The app's configuration with the browser preview added, and identifiers that install beside a release. */
module.exports = (context) => {
  const config = getAppConfig(context);
  return {
    ...config,
    scheme: `${config.scheme}-dev`,
    platforms: [...config.platforms, "web"],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    plugins: config.plugins.filter((plugin) => !String(plugin).endsWith("withoutDevClient.js")),
    web: { output: "single", favicon: config.icon },
  };
};
