/** A photo as FormData takes it. React Native streams the file from its address. */
export const toFormFile = async ({ uri, type }) => ({
  uri,
  type,
  name: "photo",
});
