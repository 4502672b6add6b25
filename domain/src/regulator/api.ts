export const regulatorApi = {};
