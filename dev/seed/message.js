export async function seedMessage(sessions) {}
