export const DEFAULT_POOL_SIZE = 10;
