import {
  cardHolderOf,
  looksLikeCardToken,
  NOT_OUR_CODE,
} from "@morselway/rules/perks/card";

const OUT_OF_VIEW_MS = 4000;
const JUST_SERVED_MS = 6000;

export const READY = { step: "ready" };

const gotNoVerdict = ({ status }) => status === 0 || status >= 500;

/**
 * Takes a till through ready → checking → eligible → redeemed, or to refused, telling `onChange`.
 * `preview` and `confirm` resolve to `{data}` or `{error}`. A `held` state takes no new card, so
 * the guest can't change under the thumb that confirms.
 */
export const createTill = ({ preview, confirm, onChange }) => {
  const lastSeen = new Map();
  let state = READY;

  const moveTo = (next) => onChange((state = next));

  const redeem = async (token, offer) => {
    moveTo({ step: "eligible", offer, held: true, busy: true });
    const { data, error } = await confirm({ token, scanId: offer.scanId });
    if (data) {
      return moveTo({
        step: "redeemed",
        token,
        servedAt: performance.now(),
        offer: { ...offer, perkText: data.perkText },
      });
    }
    const held = gotNoVerdict(error);
    moveTo({
      step: "refused",
      error,
      held,
      retry: held && (() => redeem(token, offer)),
    });
  };

  const check = async (token) => {
    if (!looksLikeCardToken(token))
      return moveTo({ step: "refused", error: NOT_OUR_CODE });
    moveTo({ step: "checking", held: true });
    const { data: offer, error } = await preview({ token });
    if (error)
      return moveTo({
        step: "refused",
        error,
        retry: gotNoVerdict(error) && (() => check(token)),
      });
    moveTo({
      step: "eligible",
      offer,
      held: true,
      confirm: () => redeem(token, offer),
    });
  };

  /** The camera reports a code in every frame. It counts once, until it has left the picture. */
  const see = (code) => {
    const now = performance.now();
    lastSeen.forEach(
      (at, seen) => now - at > OUT_OF_VIEW_MS && lastSeen.delete(seen),
    );

    // A card that was just served renews its code, perhaps while still held up.
    const wasJustServed =
      state.step === "redeemed" &&
      code !== state.token &&
      cardHolderOf(code) === cardHolderOf(state.token) &&
      now - state.servedAt < JUST_SERVED_MS;

    const isNew = !lastSeen.has(code);
    if (isNew && (state.held || wasJustServed)) return;
    lastSeen.set(code, now);
    if (isNew) check(code);
  };

  return { see, check, clear: () => moveTo(READY) };
};
