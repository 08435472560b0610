import type { components } from './schema.gen';

/** The API's schemas by name, such as `Schemas['Quote']`. */
export type Schemas = components['schemas'];
