export const therapySettings = {};
