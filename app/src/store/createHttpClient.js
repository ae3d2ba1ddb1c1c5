import { API_BASE } from "@morselway/rules/links";
import { create } from "axios";

const TIMEOUT_MS = 8000;

// Lists travel comma-separated, and what is unset doesn't travel.
const toQueryString = (params) =>
  Object.entries(params)
    .filter(([, value]) => String(value ?? "") !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");

const createHttpClient = (serverUrl, options) =>
  create({
    baseURL: serverUrl + API_BASE,
    timeout: TIMEOUT_MS,
    paramsSerializer: toQueryString,
    validateStatus: () => true,
    ...options,
  });

export default createHttpClient;
