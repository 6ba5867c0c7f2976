export const kitSettings = {};
