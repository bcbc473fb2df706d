const { name, platforms, scheme, slug, userInterfaceStyle, version } = require('../../app.json').expo;

module.exports = { name, platforms, scheme, slug, userInterfaceStyle, version, extra: { apiPort: process.env.API_PORT } };
