import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getRequestListener} from '@hono/node-server';
import type {Logger} from 'pino';
import type {GoogleVerifier} from './accounts/google';
import type {Mailer} from './accounts/mailer';
import {createApp} from './app';
import {RateLimits} from './http/rateLimits';
import type {ImageFiles} from './images/files';
import {deleteDiscardedPhotos, recoverImages} from './images/lifecycle';
import {startSweeping} from './operations/sweep';
import {Stream, type StreamTiming} from './push/stream';
import {askAgainForMissingPhotos} from './screening/identityPhotos';
import type {Services} from './services';
import {openDatabase} from './store/connection';
import {Store} from './store/store';
import {SECOND, type Clock} from './time';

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

const SHUTDOWN_GRACE = 15 * SECOND;
/** Longer than a proxy keeps an idle connection, so that it never reuses one we just closed. */
const KEEP_ALIVE = 130 * SECOND;
/** After a restart, every phone reconnects at once. */
const BACKLOG = 16_384;

export const startServer = async (options: ServerOptions) => {
  const {host, port, files, mailer, log, clock = Date.now} = options;
  const store = new Store(openDatabase(options.database), clock);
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
  const app = createApp(services, options.backofficeDir);
  const http = createServer(
    {keepAliveTimeout: KEEP_ALIVE},
    getRequestListener(app.fetch),
  );

  try {
    // The port comes first: a second server started by mistake must fail before it touches a file.
    await once(http.listen({host, port, backlog: BACKLOG}), 'listening');
    deleteDiscardedPhotos(services);
    recoverImages(services);
    await askAgainForMissingPhotos(services);
  } catch (error) {
    http.close();
    store.database.close();
    throw error;
  }

  const stream = new Stream(services, options.streamTiming);
  http.on('upgrade', (request, socket, head) =>
    stream.accept(request, socket, head),
  );
  const stopSweeping = startSweeping(services);

  /** Lets requests under way finish, then closes the store. */
  const stop = async () => {
    const closed = once(http.close(), 'close');
    stream.close();
    const closingIdle = setInterval(() => http.closeIdleConnections(), 20);
    const deadline = setTimeout(
      () => http.closeAllConnections(),
      SHUTDOWN_GRACE,
    );
    await Promise.all([closed, stopSweeping()]);
    clearInterval(closingIdle);
    clearTimeout(deadline);
    store.database.close();
  };

  const address = http.address() as AddressInfo;
  const hostname =
    address.family === 'IPv6' ? `[${address.address}]` : address.address;
  return {url: `http://${hostname}:${address.port}`, services, stop};
};

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
