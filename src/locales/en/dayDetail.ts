export const dayDetail = {};
