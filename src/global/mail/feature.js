export const mailFeature = {};
