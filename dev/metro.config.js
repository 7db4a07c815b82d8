const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config.js');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = require('./server/printRoute.js').addPrintRoute;

module.exports = config;
