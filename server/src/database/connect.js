import pg from "pg";
import { explainConnectionFailure } from "./connectionAdvice.js";

const { DATE, INT8, NUMERIC } = pg.types.builtins;

const types = new pg.TypeOverrides();
// A calendar day belongs to no time zone, so it stays text.
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

const camelCase = (name) =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** A statement is SQL text, or `{name, text}` to have it prepared. Columns come back in camelCase. */
const queriesOn = (client) => {
  const rows = async (statement, values) => {
    const query =
      typeof statement === "string" ? { text: statement } : statement;
    const result = await client.query({ ...query, values, rowMode: "array" });
    const keys = result.fields.map(({ name }) => camelCase(name));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  };
  return {
    rows,
    row: async (statement, values) =>
      (await rows(statement, values))[0] ?? null,
    run: async (text, values) => (await client.query(text, values)).rowCount,
  };
};

const inTransaction = async (pool, work) => {
  const client = await pool.connect();
  const tx = {
    ...queriesOn(client),
    transaction: (innerWork) => innerWork(tx),
  };
  let brokenBy;
  try {
    await client.query("begin");
    const result = await work(tx);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch((failure) => (brokenBy = failure));
    throw error;
  } finally {
    client.release(brokenBy);
  }
};

export const connect = async (connectionString, log) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, a cut connection would end the process. The pool opens a new one.
  const onLost = (err) => log.warn({ err }, "Lost a database connection");
  pool.on("error", onLost);
  pool.on("connect", (client) => client.on("error", onLost));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw explainConnectionFailure(error, connectionString);
  }

  return {
    ...queriesOn(pool),
    transaction: (work) => inTransaction(pool, work),
    pool,
    close: () => pool.end(),
  };
};
