const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: rootConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });

// This project only serves JavaScript. The native build comes from the root configuration.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  experiments: { reactCompiler: rootConfig.experiments.reactCompiler },
  extra: rootConfig.extra,
};
