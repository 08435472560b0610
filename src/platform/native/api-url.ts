const DEVELOPMENT_API_URL = 'http://localhost:8080';

/** Validates GALBE_API_URL. A release build sends credentials, so it requires HTTPS. */
export function resolveApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  if (isDevelopment) {
    return configuredUrl ?? DEVELOPMENT_API_URL;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`GALBE_API_URL must start with https:// in a release build: ${configuredUrl}`);
  }
  return configuredUrl;
}
