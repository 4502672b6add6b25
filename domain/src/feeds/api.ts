export const feedsApi = {};
