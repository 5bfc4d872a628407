import type {HttpBindings} from '@hono/node-server';
import {ApiError, splitRoute, type Route} from '@running-q/contract';
import {Hono} from 'hono';
import {accountRoutes} from './accounts/routes';
import {answerRoutes} from './answers/routes';
import {backoffice} from './http/backoffice';
import {endpoint} from './http/endpoint';
import type {Handlers} from './http/handlers';
import {describeApi} from './http/openapi';
import {jsonReply, responder} from './http/replies';
import {moderationRoutes} from './moderation/routes';
import {peopleRoutes} from './people/routes';
import {pointRoutes} from './points/routes';
import {pushRoutes} from './push/routes';
import {questionRoutes} from './questions/routes';
import {screeningRoutes} from './screening/routes';
import {searchRoutes} from './search/routes';
import type {Services} from './services';

export const createApp = (services: Services, backofficeDir?: string) => {
  // The type demands a handler for every route in the contract.
  const handlers: Handlers = {
    'GET /health': () => {},
    ...accountRoutes(services),
    ...questionRoutes(services),
    ...answerRoutes(services),
    ...pointRoutes(services),
    ...screeningRoutes(services),
    ...pushRoutes(services),
    ...peopleRoutes(services),
    ...searchRoutes(services),
    ...moderationRoutes(services),
  };

  const app = new Hono<{Bindings: HttpBindings}>();
  for (const route of Object.keys(handlers) as Route[]) {
    const {method, path} = splitRoute(route);
    app.on(method, path, endpoint(services, route, handlers[route]));
  }

  let openapi: string | undefined;
  app.get(
    '/openapi.json',
    responder(services.log, 'GET /openapi.json', () =>
      jsonReply((openapi ??= JSON.stringify(describeApi()))),
    ),
  );

  if (backofficeDir) {
    app.route('/', backoffice(backofficeDir));
  }

  return app.notFound(
    responder(services.log, 'unknown', () => {
      throw new ApiError('not_found', 'There is no such route.');
    }),
  );
};
