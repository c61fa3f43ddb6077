import { MINUTE_MS } from "@remada/core/rio-time";
import ipaddr from "ipaddr.js";

import type { RateLimit } from "../http/rate-limit";

const WINDOW_MS = 15 * MINUTE_MS;

/** Returns the IPv4 address, or the /64 prefix of an IPv6 one, which a single client controls. */
export function getNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function getLoginLimit(login: string, network?: string): RateLimit {
  return { subject: `login:${login}`, network, maxAttempts: 5, windowMs: WINDOW_MS };
}

export function getNetworkLimit(network: string): RateLimit {
  return { subject: "network", network, maxAttempts: 100, windowMs: WINDOW_MS };
}

export function getPasswordChangeLimit(profileId: string): RateLimit {
  return { subject: `password:${profileId}`, maxAttempts: 10, windowMs: WINDOW_MS };
}
