const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// V8 compiles a parenthesised module function while its script downloads, instead of parsing it twice.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
