import { z } from 'zod';
import { cleanNickname, isValidNickname } from '../nickname.js';
import { id } from './fields.js';

const MAX_EMAIL_LENGTH = 254;

/** An e-mail address. Case, surrounding spaces and full-width letters make no difference. */
export const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .check(z.maxLength(MAX_EMAIL_LENGTH), z.email('must be an e-mail address'));

const code = z
  .string()
  .normalize('NFKC')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be six digits');

const nickname = z
  .string()
  .overwrite(cleanNickname)
  .refine(isValidNickname, 'must be 2–12 visible characters');

export const emailSignIn = z.object({ email, code: code.optional() });

export const kakaoSignIn = z.object({
  accessToken: z.string().regex(/^[!-~]{1,2000}$/, 'must be a Kakao access token'),
});

export const accountChanges = z.object({
  nickname: nickname.optional(),
  homeVenueId: id.nullable().optional(),
});
