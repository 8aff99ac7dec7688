/** PostgreSQL's codes for a write that a constraint refused. */
export const FOREIGN_KEY_VIOLATION = '23503';
export const EXCLUSION_VIOLATION = '23P01';
