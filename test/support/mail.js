/** The code, and the link if there is one, in the newest mail to an address. */
export const readMail = (mails, email) => {
  const { text } = mails.findLast((mail) => mail.to === email);
  const url = text.match(/https?:\S+/)?.[0];
  return {
    code: text.match(/^\d{6}$/m)[0],
    url,
    link: url && new URL(url).searchParams.get("link"),
  };
};
