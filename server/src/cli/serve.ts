import {googleVerifier} from '../accounts/google';
import {smtpMailer} from '../accounts/mailer';
import {ImageFiles} from '../images/files';
import {createLog} from '../operations/log';
import {BACKOFFICE_DIR, databaseIn} from '../paths';
import {startServer} from '../server';
import {readSettings, serverSettings} from './settings';

export const serve = async () => {
  const settings = readSettings(serverSettings);
  const log = createLog();
  const server = await startServer({
    host: settings.HOST,
    port: settings.PORT,
    files: new ImageFiles(settings.DATA_DIR),
    database: databaseIn(settings.DATA_DIR),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    verifyGoogle:
      settings.GOOGLE_CLIENT_IDS.length > 0
        ? googleVerifier(settings.GOOGLE_CLIENT_IDS)
        : null,
    trustedProxies: settings.TRUST_PROXY,
    rateLimitFactor: settings.RATE_LIMIT_FACTOR,
    backofficeDir: BACKOFFICE_DIR,
    log,
  });
  log.info({url: server.url, backoffice: `${server.url}/backoffice/`}, 'ready');

  await new Promise(resolve =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  await server.stop();
  log.info('stopped');
};
