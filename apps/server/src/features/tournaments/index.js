export async function tournaments() {}
