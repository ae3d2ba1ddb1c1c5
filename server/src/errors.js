/** A request that we turn down. The app shows `message` as it is. */
export class Refusal extends Error {
  constructor(status, code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Something the operator must put right. The message says how. */
export class SetupError extends Error {}

export const noLongerThere = () =>
  new Refusal(404, "not_found", "That is no longer there.");
