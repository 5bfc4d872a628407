import {LIMITS, type Page} from '@running-q/contract';
import type {Reader} from './connection';
import type {Json, Sql} from './sql';

/** One row more than a page tells whether another page follows. */
export const PAGE_LIMIT = `LIMIT ${LIMITS.pageSize + 1}`;

export const EMPTY_PAGE: Page<never> = {items: [], nextCursor: null};

/** A list's row: the key that orders it, and the item. */
export type Keyed<Item> = [key: number, item: Json<Item>];

type PageParams = {cursor?: number} & Record<string, unknown>;

/** A newest-first statement continues `@before` a key; an oldest-first one, `@after` it. */
export const keyset = (params: PageParams) => ({
  ...params,
  before: params.cursor ?? Number.MAX_SAFE_INTEGER,
  after: params.cursor ?? 0,
});

export const toPage = <Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => number,
  itemOf: (row: Row) => Item,
): Page<Item> => {
  const shown = rows.slice(0, LIMITS.pageSize);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return {
    items: shown.map(itemOf),
    nextCursor: last ? String(keyOf(last)) : null,
  };
};

export const jsonPage = <Item>(
  db: Reader,
  statement: Sql<Keyed<Item>>,
  params: PageParams,
): Json<Page<Item>> => {
  const {items, nextCursor} = toPage(
    db.tuples(statement, keyset(params)),
    ([key]) => key,
    ([, item]) => item,
  );
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
};
