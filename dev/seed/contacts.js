export async function seedContacts(sessions) {}
