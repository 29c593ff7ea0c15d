const config = require('./metro.shared')(__dirname);

// A phone build that reaches a stand-in fails, so none can ship.
const root = __dirname.replace(/\W/g, (character) => `\\${character}`);
config.resolver.blockList.push(new RegExp(`^${root}.(dev|test)\\W`));

module.exports = config;
