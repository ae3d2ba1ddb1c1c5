export default {
  "POST /assistant/questions": "signedIn",
  "GET /assistant/messages": "signedIn",
  "DELETE /assistant/messages": "signedIn",
  "POST /plans": "signedIn",
};
