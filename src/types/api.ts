export type * from '../services/api/generated/types.gen';
export * from '../services/api/generated/zod.gen';
