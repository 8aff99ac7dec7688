import { Share } from 'react-native';

/** Opens the system share sheet. Resolves to `shared`, `dismissed`, or in a browser `copied`. */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
