const DEVELOPMENT_API_URL = 'http://localhost:8080';

/** Returns the prefix of every API path. metro.config.js validates `configuredUrl` for a release. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  return (configuredUrl || DEVELOPMENT_API_URL).replace(/\/+$/, '');
}
