import * as z from "zod";

/** Writes an answer through its schema, which drops every field that the schema doesn't name. */
export const writeAnswers = ({ schema }) => {
  let compiled;
  return (answer) => {
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(answer));
  };
};
