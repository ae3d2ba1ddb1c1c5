/** Searches every row of every table as text, the job queue's included. */
export const tablesHolding = async (db, traces) => {
  const holding = [];
  for (const table of await db.rows(
    "select relid::regclass::text as name from pg_stat_user_tables",
  )) {
    const found = await db.row(
      `select 1 from ${table.name} as whole where whole::text ilike any($1)`,
      [traces.map((trace) => `%${trace}%`)],
    );
    if (found) holding.push(table);
  }
  return holding;
};
