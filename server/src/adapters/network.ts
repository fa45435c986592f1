import ipaddr from "ipaddr.js";

/** What counts as one network: an IPv4 address, or the /64 that an IPv6 customer is given at least. */
export function networkOf(address: string): string {
  // A proxy may forward anything as the address.
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join(".");
}
