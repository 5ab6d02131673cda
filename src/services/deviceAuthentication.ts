export type DeviceAuthenticationResult = 'confirmed' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceAuthenticationService {
  /** Asks for a fingerprint or face, or for the passcode where those are unavailable. */
  authenticate: (prompt: string) => Promise<DeviceAuthenticationResult>;
}
