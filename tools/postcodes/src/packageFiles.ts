import { readFileSync } from 'node:fs';

const PACKAGES_URL = new URL('../node_modules/', import.meta.url);

export function readPackageText(path: string): string {
  return readFileSync(new URL(path, PACKAGES_URL), 'utf8');
}

export function readPackageJson<T>(path: string): T {
  return JSON.parse(readPackageText(path)) as T;
}
