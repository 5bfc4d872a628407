const {execFileSync} = require('node:child_process');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '../..');

const read = file => readFileSync(path.resolve(root, file), 'utf8');

const run = (program, args) =>
  execFileSync(program, args, {cwd: root, encoding: 'utf8', stdio: 'pipe'});

const reactNative = (command, options = {}) =>
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

const expectNone = (fault, offenders) => {
  if (offenders.length > 0) {
    throw new Error([fault, ...new Set(offenders)].join('\n        '));
  }
};

module.exports = {root, read, run, reactNative, expectNone};
