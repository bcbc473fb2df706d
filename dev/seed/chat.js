export async function seedChat(sessions) {}
