export const aliasesFeature = {};
