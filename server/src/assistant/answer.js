import { MAX_SUGGESTIONS } from "@morselway/rules/assistant";
import { DAY_SECONDS } from "@morselway/rules/venues/clock";
import { readPreferences } from "../accounts/preferences.js";
import { Refusal } from "../errors.js";
import { spendRolling } from "../system/rateLimit.js";
import { roundPosition, writeBrief } from "./brief.js";
import { chooseCandidates } from "./candidates.js";
import { readRecentReply, saveExchange } from "./messages.js";
import { followUp } from "./wishes/followUp.js";
import { readQuestion } from "./wishes/readQuestion.js";

const QUESTIONS_A_DAY = {
  name: "assistant questions",
  max: 30,
  seconds: DAY_SECONDS,
  message:
    "You've asked 30 questions in the last 24 hours. The wheel and Plan my day still work.",
};

const askModel = async ({ model, log }, brief) => {
  try {
    return await model.suggest(brief);
  } catch (err) {
    log.warn({ err: err.cause ?? err }, "The model service failed");
    const problem =
      err.name === "TimeoutError"
        ? "took too long"
        : "couldn't answer just now";
    throw new Refusal(
      503,
      "assistant_failed",
      `The assistant ${problem}. Try again: that question didn't count.`,
    );
  }
};

const keepToCandidates = (reply, candidates) => {
  const real = reply.suggestions.filter(({ id }) =>
    candidates.some((venue) => venue.id === id),
  );
  const suggestions = real
    .filter(
      ({ id }, index) => real.findIndex((first) => first.id === id) === index,
    )
    .slice(0, MAX_SUGGESTIONS);
  if (real.length === reply.suggestions.length)
    return { text: reply.text, suggestions };

  // The model's own words may praise the place that it made up.
  const text =
    suggestions.length > 0
      ? "Here is what I found nearby."
      : "I found nothing nearby for that. Try asking another way.";
  return { text, suggestions };
};

const compose = async (
  context,
  userId,
  { text: question, ...exactPosition },
) => {
  const position = roundPosition(exactPosition);
  const [preferences, earlier] = await Promise.all([
    readPreferences(context.db, userId),
    readRecentReply(context, userId),
  ]);
  const wishes = followUp(readQuestion(question), earlier);
  const candidates = await chooseCandidates(context, {
    wishes,
    preferences,
    position,
  });
  if (candidates.length === 0) {
    const text = `I found nothing for that within ${preferences.radiusKm} km. Try a wider radius or another district.`;
    return { question, wishes, text, suggestions: [] };
  }
  const reply = await askModel(
    context,
    writeBrief({
      question,
      preferences,
      position,
      candidates,
      now: context.now(),
    }),
  );
  return { question, wishes, ...keepToCandidates(reply, candidates) };
};

export const answerQuestion = async (context, userId, input) => {
  if (!context.model) {
    throw new Refusal(
      409,
      "assistant_off",
      "Chat is off on this server. Try the wheel or Plan my day.",
    );
  }
  const refund = await spendRolling(context, QUESTIONS_A_DAY, userId);
  try {
    return await saveExchange(
      context,
      userId,
      await compose(context, userId, input),
    );
  } catch (error) {
    await refund();
    throw error;
  }
};
