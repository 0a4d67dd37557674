// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The screens lie outside this workspace, where Metro would not notice an edit.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [dirname(__dirname)] };
