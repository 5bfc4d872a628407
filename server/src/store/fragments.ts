/** An id as the wire has it. */
export const asId = (column: string) => `CAST(${column} AS TEXT)`;

/** A JSON boolean, where SQLite would write 0 or 1. */
export const asBoolean = (condition: string) =>
  `json(iif(${condition}, 'true', 'false'))`;

/** The wire's Person, from a row of users. An administrator made by command may have no nickname yet. */
export const asPerson = (user: string) => `json_object(
  'id', iif(${user}.deleted_at ISNULL, ${asId(`${user}.id`)}),
  'nickname', coalesce(${user}.nickname, 'User ' || ${user}.id),
  'rank', ${user}.rank)`;
