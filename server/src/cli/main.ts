#!/usr/bin/env node
import {program} from 'commander';
import {version} from '../../package.json';
import {backup, check, grant, revoke} from './admin';
import {serve} from './serve';
import {describeSettings, serverSettings, storeSettings} from './settings';

// Every file that we or SQLite make is for its owner alone.
process.umask(0o077);

program
  .name('running-q')
  .description('The Running Q Community server.')
  .version(version)
  .showHelpAfterError();

program
  .command('serve')
  .description('run the server until SIGTERM or Ctrl-C')
  .addHelpText('after', describeSettings(serverSettings))
  .action(serve);

const admin = program
  .command('admin')
  .description('look after the store, also while the server runs')
  .addHelpText('afterAll', describeSettings(storeSettings));

admin
  .command('grant')
  .description('make an administrator, creating the account if need be')
  .argument('<email>', 'the address that they sign in with')
  .action(grant);

admin
  .command('revoke')
  .description('make an administrator an ordinary member again')
  .argument('<email>', 'the address that they sign in with')
  .action(revoke);

admin
  .command('check')
  .description("check the store's invariants; exit 1 and name each one broken")
  .action(check);

admin
  .command('backup')
  .description(
    'make a consistent copy without identity photos; DATA_DIR=<dir> restores it',
  )
  .argument('<dir>', 'a new or empty directory')
  .action(backup);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
