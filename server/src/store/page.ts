import {LIMITS, type Page} from '@running-q/contract';
import type {Reader} from './connection';
import {found, parseJson, sql, type Json, type Sql} from './sql';

/** One row more than a page tells whether another page follows. */
export const PAGE_LIMIT = `LIMIT ${LIMITS.pageSize + 1}`;

export const EMPTY_PAGE: Page<never> = {items: [], nextCursor: null};

type PageParams = {cursor?: number} & Record<string, unknown>;

/** A newest-first statement continues `@before` a key; an oldest-first one, `@after` it. */
export const keyset = (params: PageParams) => ({
  before: params.cursor ?? Number.MAX_SAFE_INTEGER,
  after: params.cursor ?? 0,
  ...params,
});

const cursorAfter = (keys: number[]) =>
  keys.length > LIMITS.pageSize ? String(keys[LIMITS.pageSize - 1]) : null;

export const toPage = <Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => number,
  itemOf: (row: Row) => Item,
): Page<Item> => ({
  items: rows.slice(0, LIMITS.pageSize).map(itemOf),
  nextCursor: cursorAfter(rows.map(keyOf)),
});

export type List<Item> = Sql<{keys: Json<number[]>; lines: Buffer}> & {
  readonly item?: Item;
};

/** Declares a list, from a SELECT of each row's key and JSON in the order shown. SQLite joins the rows, one to a line. */
export const list = <Item>(
  parts: TemplateStringsArray,
  ...fragments: string[]
): List<Item> => sql`
  WITH page (key, item) AS (${String.raw(parts, ...fragments)} ${PAGE_LIMIT})
  SELECT json_group_array(key) AS keys, CAST(coalesce(group_concat(item, char(10) || ','), '') AS BLOB) AS lines
  FROM page`;

export const jsonPage = <Item>(
  db: Reader,
  statement: List<Item>,
  params: PageParams,
): Json<Page<Item>> => {
  const {keys, lines} = found(db.get(statement, keyset(params)));
  const nextCursor = cursorAfter(parseJson(keys));
  return Buffer.concat([
    Buffer.from('{"items":['),
    nextCursor ? lines.subarray(0, lines.lastIndexOf('\n')) : lines,
    Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
  ]);
};
