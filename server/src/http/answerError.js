import { noLongerThere, Refusal } from "../errors.js";

const UNREADABLE = {
  413: ["too_large", "That is too large to send."],
  415: ["unsupported_type", "The server doesn't take that kind of content."],
};

// PostgreSQL can't hold a NUL byte, in text or in JSON.
const UNSTORABLE_TEXT = new Set(["22021", "22P05"]);

// What a request found was deleted before it could write.
const FOREIGN_KEY_VIOLATION = "23503";

// The connection is lost, or PostgreSQL ended a deadlock, is overloaded or is shutting down.
const isPassingTrouble = ({ code, message }) =>
  /^(08|40P01|53|57P|ECONN|EPIPE)/.test(code) ||
  /Connection terminated|not queryable|trying to connect/.test(message);

const explainInvalid = ([{ instancePath, message }]) => {
  // Our own messages are whole sentences. Zod's need the field's name.
  if (message.endsWith(".")) return message;
  return `Check ${instancePath.slice(1).replaceAll("/", ".") || "the request"}. ${message}.`;
};

const toRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.validation)
    return new Refusal(
      400,
      "invalid_request",
      explainInvalid(error.validation),
    );
  if (UNSTORABLE_TEXT.has(error.code)) {
    return new Refusal(
      400,
      "invalid_request",
      "The text holds a character that can't be stored.",
    );
  }
  if (error.code === FOREIGN_KEY_VIOLATION) return noLongerThere();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const [code, message] = UNREADABLE[error.statusCode] ?? [
      "bad_request",
      "The server couldn't read that request.",
    ];
    return new Refusal(error.statusCode, code, message);
  }
  if (isPassingTrouble(error)) {
    return new Refusal(
      503,
      "unavailable",
      "Morselway is busy right now. Try again in a moment.",
    );
  }
  return new Refusal(
    500,
    "server_error",
    "Something went wrong on our side. Try again.",
  );
};

export const answerError = (error, request, reply) => {
  const refusal = toRefusal(error);
  if (refusal.status >= 500 && refusal !== error)
    request.log.error({ err: error, req: request }, "Failed");
  if (refusal.retryAfterSeconds)
    reply.header("retry-after", refusal.retryAfterSeconds);
  return reply
    .code(refusal.status)
    .type("application/json")
    .send({ code: refusal.code, message: refusal.message });
};
