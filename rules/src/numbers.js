export const sum = (numbers) =>
  numbers.reduce((total, each) => total + each, 0);

/** Null when there are none. */
export const mean = (numbers) =>
  numbers.length > 0 ? sum(numbers) / numbers.length : null;
