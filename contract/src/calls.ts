import type {z} from 'zod';
import type {ROUTES} from './routes';

export type Routes = typeof ROUTES;
export type Route = keyof Routes;

export type Reply<R extends Route> = Routes[R] extends {
  reply: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

/** What a client gives to call a route. `Image` is the platform's kind of file. */
export type Call<
  R extends Route,
  Image = never,
> = (R extends `${string}:${string}` ? {id: string} : unknown) &
  (Routes[R] extends {query: infer Schema}
    ? {query?: z.input<Schema>}
    : unknown) &
  (Routes[R] extends {body: infer Schema} ? {body: z.input<Schema>} : unknown) &
  (Routes[R] extends {upload: string} ? {image: Image | null} : unknown);

/** The routes that reply with a page of a list. */
export type ListRoute = {
  [R in Route]: Reply<R> extends {nextCursor: string | null} ? R : never;
}[Route];

export const splitRoute = (route: Route) => {
  const [method, path] = route.split(' ') as [string, string];
  return {method, path};
};

/** Fills a route's id and query into its path. */
export const requestLine = (
  route: Route,
  {id = '', query = {}}: {id?: string; query?: object},
) => {
  const {method, path} = splitRoute(route);
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return {
    method,
    path:
      path.replace(/:\w+/, encodeURIComponent(id)) + (search && `?${search}`),
  };
};
