export const toFormFile = async ({ uri }) => (await fetch(uri)).blob();
