// Gradle and Xcode run this for every release build.
const {serverUrl} = require('../app.settings.json');

if (!/^https:\/\/\S+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
  // Xcode lists lines that start with "error:" among the build's issues.
  console.error(
    `error: A release build needs an https:// serverUrl in app.settings.json, not "${serverUrl}". See docs/phone.md.`,
  );
  process.exitCode = 1;
}
