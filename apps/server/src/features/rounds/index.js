export async function rounds() {}
