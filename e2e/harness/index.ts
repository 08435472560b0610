export { expect } from '@playwright/test';
export { unwrapResponse } from '../../src/core/api/api-client';
export * from './account';
export * from './api';
export * from './estimate';
export * from './fixtures';
export * from './page';
export * from './photos';
export * from './repairer';
