import { randomUUID } from "node:crypto";

const FORMATS = {
  uuid: randomUUID,
  date: () => new Date(Date.now() + 86_400_000).toISOString().slice(0, 10),
  "date-time": () => new Date().toISOString(),
};

/** A value that fits a JSON schema, so that bad input gets past the fields around it. `known` has some by name. */
export const exampleFor = (schema, known, name) => {
  if (name in known) return known[name]();
  const choice = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  if (choice) return exampleFor(choice, known);
  if (schema.enum) return schema.enum[0];

  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, inner]) => [
          key,
          exampleFor(inner, known, key),
        ]),
      );
    case "array":
      return Array.from({ length: schema.minItems || 1 }, () =>
        exampleFor(schema.items, known),
      );
    case "integer":
    case "number":
      return Math.max(1, schema.minimum ?? 1);
    case "boolean":
      return false;
    default:
      return (
        schema.const ??
        FORMATS[schema.format]?.() ??
        "false".padEnd(schema.minLength, "x")
      );
  }
};
