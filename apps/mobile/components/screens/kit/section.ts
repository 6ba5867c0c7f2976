export const kitSections = {};
