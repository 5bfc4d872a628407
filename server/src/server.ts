import type {Logger} from 'pino';
import type {GoogleVerifier} from './accounts/google';
import type {Mailer} from './accounts/mailer';
import {createApp} from './app';
import {listen} from './http/listener';
import {RateLimits} from './http/rateLimits';
import type {ImageFiles} from './images/files';
import {deleteDiscardedPhotos, recoverImages} from './images/lifecycle';
import {startSweeping} from './operations/sweep';
import {Stream, type StreamTiming} from './push/stream';
import {askAgainForMissingPhotos} from './screening/identityPhotos';
import type {Services} from './services';
import {openDatabase} from './store/connection';
import {lockForServing} from './store/lock';
import {Store} from './store/store';
import type {Clock} from './time';

export type ServerOptions = {
  host: string;
  port: number;
  /** A path, or `:memory:`. */
  database: string;
  files: ImageFiles;
  mailer: Mailer;
  log: Logger;
  clock?: Clock;
  verifyGoogle?: GoogleVerifier | null;
  trustedProxies?: number;
  rateLimitFactor?: number;
  backofficeDir?: string;
  streamTiming?: StreamTiming;
};

export const startServer = async (options: ServerOptions) => {
  const {files, mailer, log, clock = Date.now} = options;

  // The port and the lock come first: a server started by mistake must fail before it changes the store.
  const listener = await listen(options.host, options.port);
  let unlock: (() => void) | undefined;
  let store: Store | undefined;
  let stream: Stream | undefined;
  let stopSweeping: (() => Promise<void>) | undefined;

  /** Lets requests under way finish, then closes the store. */
  const stop = async () => {
    stream?.close();
    await Promise.all([listener.close(), stopSweeping?.()]);
    store?.database.close();
    unlock?.();
  };

  try {
    files.makeFolders();
    unlock = lockForServing(options.database);
    store = new Store(openDatabase(options.database), clock);
    const services: Services = {
      store,
      files,
      mailer,
      log,
      clock,
      limits: new RateLimits(clock, options.rateLimitFactor ?? 1),
      verifyGoogle: options.verifyGoogle ?? null,
      trustedProxies: options.trustedProxies ?? 0,
    };
    recoverImages(services);
    deleteDiscardedPhotos(services);

    stream = new Stream(services, options.streamTiming);
    listener.http.on('upgrade', stream.accept.bind(stream));
    listener.serve(createApp(services, options.backofficeDir).fetch);

    await askAgainForMissingPhotos(services);
    stopSweeping = startSweeping(services);
    return {url: listener.url, services, stop};
  } catch (error) {
    await stop();
    throw error;
  }
};
