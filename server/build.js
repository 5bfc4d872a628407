// Bundles the server into dist/running-q.js, and builds the back office beside it.
const {execSync} = require('node:child_process');
const {existsSync, readdirSync, statSync} = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');
const {dependencies} = require('./package.json');

const root = path.join(__dirname, '..');
const bundle = path.join(__dirname, 'dist', 'running-q.js');

const lastChange = file =>
  statSync(file).isDirectory()
    ? Math.max(
        statSync(file).mtimeMs,
        ...readdirSync(file).map(name => lastChange(path.join(file, name))),
      )
    : statSync(file).mtimeMs;

const SOURCES = [
  'package-lock.json',
  'contract/src',
  'server/src',
  'backoffice',
];

const isFresh = () =>
  existsSync(bundle) &&
  SOURCES.every(
    source => lastChange(path.join(root, source)) < lastChange(bundle),
  );

if (!(process.argv.includes('--if-stale') && isFresh())) {
  execSync('npm run build --silent --workspace backoffice', {
    cwd: root,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  buildSync({
    entryPoints: [path.join(__dirname, 'src/cli/main.ts')],
    outfile: bundle,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Only the packages with native code are installed beside the bundle.
    external: Object.keys(dependencies),
    banner: {js: '#!/usr/bin/env node'},
  });
}
