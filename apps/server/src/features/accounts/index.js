export async function accounts() {}
