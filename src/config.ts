export interface AppConfig {
  /** Address of the server, without a trailing slash. */
  apiUrl: string;
}

export function createReleaseConfig(apiUrl: string | undefined): AppConfig {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`apiUrl must start with https://, got ${apiUrl}`);
  }
  return { apiUrl: apiUrl.replace(/\/$/, '') };
}
