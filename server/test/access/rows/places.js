export default { "GET /photos/:placeId/:key": "everyone" };
