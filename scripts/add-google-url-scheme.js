// Xcode runs this on the built Info.plist. Google's SDK throws unless the app owns its client id, reversed, as a URL scheme.
const {execFileSync} = require('node:child_process');
const {googleIosClientId} = require('../app.settings.json');

const [infoPlist] = process.argv.slice(2);

if (googleIosClientId) {
  const scheme = googleIosClientId.split('.').reverse().join('.');
  const urlTypes = JSON.stringify([{CFBundleURLSchemes: [scheme]}]);
  execFileSync('plutil', [
    '-replace',
    'CFBundleURLTypes',
    '-json',
    urlTypes,
    infoPlist,
  ]);
}
