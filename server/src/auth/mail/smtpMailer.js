const TIMEOUT_MS = 8000;

export const smtpMailer = ({ SMTP_URL, MAIL_FROM }) => ({
  send: async (mail) => {
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      dnsTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    try {
      await transport.sendMail({
        from: MAIL_FROM,
        headers: { "Auto-Submitted": "auto-generated" },
        ...mail,
      });
    } finally {
      transport.close();
    }
  },
});
