export async function seedMail(sessions) {}
