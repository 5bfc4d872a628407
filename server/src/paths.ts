import {join} from 'node:path';

// This file and the bundle both sit one folder below the package's root.
const packageRoot = join(__dirname, '..');

export const MIGRATIONS_DIR = join(packageRoot, 'migrations');
export const BACKOFFICE_DIR = join(packageRoot, 'dist', 'backoffice');

export const databaseIn = (dataDir: string) =>
  join(dataDir, 'running-q.sqlite');
