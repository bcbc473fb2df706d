export const groupsFeature = {};
