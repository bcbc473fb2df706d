const { createMetroConfig } = require('../environment/createMetroConfig');

module.exports = createMetroConfig(__dirname);
