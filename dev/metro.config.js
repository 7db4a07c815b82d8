const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config.js');
const { addPdfJsRoute } = require('./server/pdfJsRoute.js');
const { addPrintRoute } = require('./server/printRoute.js');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = (middleware) => addPdfJsRoute(addPrintRoute(middleware));

module.exports = config;
