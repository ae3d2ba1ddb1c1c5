/** A phone runs one copy of the app, so nobody else changes what it stores. */
export const watchOtherTabs = () => () => {};
