/** Storage in the keychain or keystore. A key holds only letters, digits, ".", "-" and "_". */
export interface SecureStorageService {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
