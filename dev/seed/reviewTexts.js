export const REVIEWERS = [
  "Nora K.",
  "Tomás Byrne",
  "Mei Lin",
  "Arjun P.",
  "Sinéad",
  "Luca Ferri",
  "Amara O.",
  "Jonas",
  "Priya N.",
  "Cormac D.",
  "Elif Aydın",
  "Hugo M.",
  "Róisín",
  "Kenji",
  "Marta W.",
  "Declan F.",
  "Yasmin",
  "Oskar B.",
];

/** What a diner writes, by the stars they gave the food. */
export const REMARKS = {
  5: [
    "Worth the queue. We ordered a second round of everything.",
    "The best thing I had all month, and they remembered us from last time.",
    "Small menu, all of it done properly. Ask what's fresh today.",
    "Came in to dodge the rain and stayed for two hours.",
    "I'd cross town for this. Go early at the weekend.",
    "Brought my parents, who like nothing. They want to come back.",
    "",
  ],
  4: [
    "Very good, if a little loud once it fills up.",
    "Reliable and friendly. The table by the window is the one to ask for.",
    "Generous portions, and the bill was a nice surprise.",
    "A good stop after a walk along the harbour.",
    "They took care over an allergy without any fuss.",
    "",
  ],
  3: [
    "Fine if you're passing. I wouldn't make a trip for it.",
    "Started well, then they forgot half our order.",
    "Nice room, ordinary food.",
    "",
  ],
  2: [
    "Lukewarm when it finally came. Perhaps an off day.",
    "Too dear for what it is.",
  ],
};
