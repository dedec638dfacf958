/** Secure storage for one value: the serialized list of this phone's session tokens. */
export interface TokenStore {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
}
