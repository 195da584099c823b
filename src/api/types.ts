import type { components } from './schema';

export type Schemas = components['schemas'];

export type Profile = Schemas['User'];
export type ProfileChanges = Schemas['PatchedProfileRequest'];
