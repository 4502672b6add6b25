export const approvalsApi = {};
