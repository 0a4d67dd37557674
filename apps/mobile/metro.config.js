// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

module.exports = require('expo/metro-config').getDefaultConfig(__dirname);
