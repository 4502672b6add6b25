export const transfersApi = {};
