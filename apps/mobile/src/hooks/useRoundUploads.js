export function useRoundUploads() {}
