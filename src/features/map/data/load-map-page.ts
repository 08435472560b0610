/** Evaluates the generated module at the first call, so that it costs nothing at start-up. */
export function loadMapPage(): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- React Native's inline require
  return (require('./map-page.gen') as typeof import('./map-page.gen')).MAP_PAGE_HTML;
}
