export const contactsFeature = {};
