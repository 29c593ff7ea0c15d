const path = require('node:path');

const config = require('../metro.shared')(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
