export default {
  "GET /config": "everyone",
  "GET /health": "everyone",
  "GET /openapi.json": "everyone",
};
