export const auditsApi = {};
