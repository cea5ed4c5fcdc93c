require('tsx/cjs');

module.exports = require('./services.ts').startServices;
