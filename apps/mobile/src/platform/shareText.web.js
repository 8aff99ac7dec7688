import { copyText } from './clipboard';

export async function shareText(message) {
  if (!navigator.share) return (await copyText(message)) ? 'copied' : 'dismissed';

  return navigator.share({ text: message }).then(
    () => 'shared',
    () => 'dismissed',
  );
}
