const SUGGESTED = 4;

const reasonFor = ({ kind, cuisine, features }) =>
  `${[cuisine ?? kind, features?.toLowerCase()].filter(Boolean).join(": ")}.`;

/** Stands in for the model service: it suggests the first candidates that it is offered. */
export const fixedModel = {
  suggest: async ({ candidates }) => ({
    text: "These look like the best matches near you.",
    suggestions: candidates
      .slice(0, SUGGESTED)
      .map((candidate) => ({ id: candidate.id, reason: reasonFor(candidate) })),
  }),
};
