import { sendDueUnlinks } from '../accounts/unlinks.js';
import { accountSchema, readUser } from '../accounts/users.js';
import { sendDueRefunds } from '../payments/refunds.js';
import { deleteAccount } from './delete-account.js';

export async function deletion(app, ctx) {
  ctx.jobs.set('unlink Kakao accounts', () => sendDueUnlinks(ctx));

  app.delete('/account', { schema: { response: { 200: accountSchema } } }, async ({ user }) => {
    const entryIds = await deleteAccount(ctx, user.id);
    // Whatever the gateway or Kakao does not confirm now is left to the sweep.
    await Promise.all([sendDueRefunds(ctx, entryIds), sendDueUnlinks(ctx)]);
    return readUser(ctx.db, user.id);
  });
}
