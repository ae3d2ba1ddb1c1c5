// Filters combine into thousands of statements, and each prepared one takes memory on every connection.
const MAX_PREPARED = 200;

const names = new Map();

/** Runs the SQL that `write` returns. Its argument turns a value into a placeholder. */
export const queryWith = (db, write) => {
  const values = [];
  const text = write((value) => `$${values.push(value)}`);
  if (!names.has(text) && names.size < MAX_PREPARED)
    names.set(text, `search${names.size}`);
  return db.rows({ name: names.get(text), text }, values);
};

/** SQL that is worked out once a run and hidden from the planner, so that one plan serves every value. */
export const once = (sql) => `(select ${sql})`;
