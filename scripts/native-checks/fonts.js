const {readdirSync} = require('node:fs');
const path = require('node:path');
const {root, read, expectNone} = require('./project');

/** Android takes the whole folder. iOS names each file, and silently falls back to the system font. */
const checkFonts = () => {
  const files = readdirSync(path.join(root, 'src/assets/fonts'));
  const fonts = files.filter(file => file.endsWith('.ttf'));
  const licences = files.filter(file => file.endsWith('.txt'));
  const project = read('ios/RunningQ.xcodeproj/project.pbxproj');
  const infoPlist = read('ios/RunningQ/Info.plist');

  expectNone(
    "missing from the Xcode project's resources",
    [...fonts, ...licences].filter(
      file => !project.includes(`${file} in Resources`),
    ),
  );
  expectNone(
    'missing from UIAppFonts in Info.plist',
    fonts.filter(font => !infoPlist.includes(`<string>${font}</string>`)),
  );
  return `${fonts.length} fonts and ${licences.length} licences`;
};

module.exports = {checkFonts};
