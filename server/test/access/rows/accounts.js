export default {
  "POST /auth/magic-link": "everyone",
  "POST /auth/token": "everyone",
  "POST /auth/renew": "signedIn",
  "POST /auth/sign-out": "signedIn",
  "GET /me": "signedIn",
  "PATCH /me": "signedIn",
  "DELETE /me": "signedIn",
  "POST /me/email-code": "signedIn",
  "PUT /me/email": "signedIn",
  "GET /preferences": "signedIn",
  "PUT /preferences": "signedIn",
};
