export default {
  "POST /reports": "signedIn",
  "GET /editor/reports": "editor",
  "POST /editor/reports/:id/decision": "editor",
  "GET /blocks": "signedIn",
  "POST /blocks": "signedIn",
  "DELETE /blocks/:id": "signedIn",
};
