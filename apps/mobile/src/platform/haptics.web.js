const still = () => {};

export const haptics = { tap: still, select: still, success: still, warning: still };
