import type { Host } from './Host';

export const host: Host = {};
