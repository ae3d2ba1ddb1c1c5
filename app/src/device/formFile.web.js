/** Null after a reload, which can leave the browser showing a photo that it no longer holds. */
export const toFormFile = ({ uri }) =>
  fetch(uri).then(
    (file) => file.blob(),
    () => null,
  );
