// Expo loads plugins with Node's require, which cannot resolve the TypeScript that they share with the app.
const tsx = require('tsx/cjs/api');

module.exports = tsx.require('./withPipitAndroid.ts', module.filename).withPipitAndroid;
