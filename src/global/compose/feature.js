export const composeFeature = {};
