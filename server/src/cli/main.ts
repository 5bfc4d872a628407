import {mkdirSync} from 'node:fs';
import {email} from '@running-q/contract';
import {program} from 'commander';
import {version} from '../../package.json';
import {grantAdmin} from '../accounts/administrators';
import {databaseIn} from '../paths';
import {openDatabase} from '../store/connection';
import {Store} from '../store/store';
import {serve} from './serve';
import {readSettings, storeSettings} from './settings';

// Every file that we or SQLite make is for its owner alone.
process.umask(0o077);

program
  .name('running-q')
  .description('The Running Q Community server.')
  .version(version);
program.command('serve').description('run the server').action(serve);
program
  .command('admin')
  .command('grant <email>')
  .description('make an administrator, creating the account if need be')
  .action(async (typed: string) => {
    const {DATA_DIR} = readSettings(storeSettings);
    mkdirSync(DATA_DIR, {recursive: true});
    const store = new Store(openDatabase(databaseIn(DATA_DIR)), Date.now);
    await store.write(tx => grantAdmin(tx, email.parse(typed)));
    store.database.close();
  });

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
