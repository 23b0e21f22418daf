const path = require('node:path');

// Expo's development server needs Promise.withResolvers, which Node has from version 22.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [...config.resolver.blockList, /\/dev\/\.data\//, /\/test-results\//];

module.exports = config;
