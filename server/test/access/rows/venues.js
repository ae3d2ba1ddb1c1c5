export default {
  "GET /venues": "everyone",
  "GET /venues/count": "everyone",
  "GET /venues/facets": "everyone",
  "GET /venues/map": "everyone",
  "GET /venues/:id": "everyone",
  "GET /districts": "everyone",
  "GET /editor/venues": "editor",
  "POST /editor/venues": "editor",
  "GET /editor/venues/:id": "editor",
  "PATCH /editor/venues/:id": "editor",
};
