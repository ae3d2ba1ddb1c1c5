import ipaddr from "ipaddr.js";

/** Who a per-client limit counts against. One IPv6 subscriber holds a whole /64. */
export const clientOf = ({ ip }) => {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join(".");
};
