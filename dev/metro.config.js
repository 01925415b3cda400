const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The dev server calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

const config = getDefaultConfig(__dirname);

// Metro ignores edits outside the project root, and the app is one level up.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
