import { describe, expect, it } from "vitest";
import { resolveClientIp } from "./resolveClientIp";

const SOCKET_ADDRESS = "10.0.0.1";

describe("resolveClientIp", () => {
  it("takes the last X-Forwarded-For entry", () => {
    expect(resolveClientIp("203.0.113.9, 192.0.2.1", SOCKET_ADDRESS, 0)).toBe("192.0.2.1");
  });

  it("skips the entries of trusted proxies", () => {
    expect(resolveClientIp("203.0.113.9,192.0.2.1,10.0.0.2", SOCKET_ADDRESS, 1)).toBe("192.0.2.1");
  });

  it("takes the socket address when the header is absent", () => {
    expect(resolveClientIp(undefined, SOCKET_ADDRESS, 0)).toBe(SOCKET_ADDRESS);
  });

  it("takes the socket address when the header has too few entries", () => {
    expect(resolveClientIp("203.0.113.9", SOCKET_ADDRESS, 1)).toBe(SOCKET_ADDRESS);
  });

  it.each(["2001:db8:0:1::1", "2001:0DB8:0000:0001:ffff:ffff:ffff:ffff", "2001:db8::1:0:0:0:5"])(
    "reduces %s to its /64",
    (address) => {
      expect(resolveClientIp(address, SOCKET_ADDRESS, 0)).toBe("2001:db8:0:1::/64");
    },
  );

  it("treats an IPv4-mapped address as IPv4", () => {
    expect(resolveClientIp("::ffff:192.0.2.1", SOCKET_ADDRESS, 0)).toBe("192.0.2.1");
  });

  it("gives every invalid entry the same subject", () => {
    expect(resolveClientIp("not an address", SOCKET_ADDRESS, 0)).toBe("unknown");
  });
});
