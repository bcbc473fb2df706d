const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
    const resolvers = {};
    resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
    return resolvers;
};

/** Returns the Metro configuration of a development entry, whose sources lie above `entryDirectory`. */
function createMetroConfig(entryDirectory) {
    return { ...getDefaultConfig(entryDirectory), watchFolders: [path.resolve(__dirname, '../..')] };
}

module.exports = { createMetroConfig };
