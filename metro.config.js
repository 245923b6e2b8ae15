const { getDefaultConfig } = require('expo/metro-config');

const configureMetro = require('./plugins/configureMetro');

module.exports = configureMetro(getDefaultConfig(__dirname));
