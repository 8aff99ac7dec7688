export async function deletion() {}
