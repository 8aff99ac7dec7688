export async function rankings() {}
