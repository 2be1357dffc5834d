import ipaddr from "ipaddr.js";

const IPV6_NETWORK_PREFIX_LENGTH = 64;

/**
 * Returns the subject of per-client limits: an IPv4 address, or the /64 of an IPv6 address, since
 * one subscriber controls a whole /64. X-Forwarded-For is read from its end, because the client
 * can write any entries before the one that Google's front end appends.
 */
export function resolveClientIp(
  forwardedFor: string | undefined,
  socketAddress: string | undefined,
  trustedProxyCount: number,
): string {
  const forwardedAddress = forwardedFor?.split(",").at(-1 - trustedProxyCount);
  const addressText = forwardedAddress?.trim() ?? socketAddress ?? "";
  if (!ipaddr.isValid(addressText)) return "unknown";
  const address = ipaddr.process(addressText);
  if (address.kind() === "ipv4") return address.toString();
  const cidr = `${address.toString()}/${IPV6_NETWORK_PREFIX_LENGTH}`;
  return `${ipaddr.IPv6.networkAddressFromCIDR(cidr).toString()}/${IPV6_NETWORK_PREFIX_LENGTH}`;
}
