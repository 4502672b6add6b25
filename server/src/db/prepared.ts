import type { Db } from './connect';

/** Builds a hot query once for each connection, in place of on every call. */
export function prepared<Query>(build: (db: Db) => Query) {
  const built = new WeakMap<Db, Query>();
  return (db: Db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
