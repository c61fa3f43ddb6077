/** Secure storage for one serialized session. */
export type TokenVault = {
  read: () => Promise<string | null>;
  write: (serializedSession: string) => Promise<void>;
  clear: () => Promise<void>;
};
