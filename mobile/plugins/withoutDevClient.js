const { createRunOncePlugin } = require("expo/config-plugins");

/**
 * Expo applies expo-dev-client's plugin wherever the workspace can resolve it, which would add a
 * local network permission to a release. Registering its name first makes Expo skip it.
 */
module.exports = createRunOncePlugin((config) => config, "expo-dev-client");
