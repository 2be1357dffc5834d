const path = require("node:path");
const { colors } = require("./src/theme/tokens.json");
const { version } = require("./package.json");

const APPLICATION_ID = "app.softspoken.reader";

/** `projectRoot` is this directory, or that of another entry point that extends this configuration. */
module.exports = ({ projectRoot }) => {
  const resolveFile = (name) => `./${path.relative(projectRoot, path.join(__dirname, name))}`;
  const resolveIcon = (name) => resolveFile(`assets/icons/${name}`);
  return {
    name: "Softspoken",
    slug: "softspoken",
    scheme: "softspoken",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: colors.light.background,
    icon: resolveIcon("icon.png"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveIcon("adaptive-foreground.png"),
        monochromeImage: resolveIcon("adaptive-foreground.png"),
        backgroundColor: colors.light.primary,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      "expo-router",
      "expo-localization",
      ["expo-video", { supportsBackgroundPlayback: true }],
      [
        "expo-splash-screen",
        {
          image: resolveIcon("splash-light.png"),
          imageWidth: 180,
          backgroundColor: colors.light.background,
          dark: { image: resolveIcon("splash-dark.png"), backgroundColor: colors.dark.background },
        },
      ],
      [resolveFile("plugins/withAsyncStorageSize.js"), { sizeInMegabytes: 200 }],
      resolveFile("plugins/withoutDevClient.js"),
    ],
  };
};
