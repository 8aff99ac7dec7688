/** A browser has no home screen widget. */
export async function publishWidget() {}
