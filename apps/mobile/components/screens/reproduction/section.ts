export const reproductionSections = {};
