export const chatFeature = {};
