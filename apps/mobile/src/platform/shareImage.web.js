import { captureRef } from 'react-native-view-shot';

const FILE_NAME = 'scorecard.png';

export async function shareImage(viewRef) {
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const files = [new File([bytes], FILE_NAME, { type: 'image/png' })];

  if (navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files });
      return 'shared';
    } catch (error) {
      // Anything else, such as a tap that is too long ago by now, leaves the download.
      if (error.name === 'AbortError') return 'dismissed';
    }
  }
  const href = `data:image/png;base64,${base64}`;
  Object.assign(document.createElement('a'), { href, download: FILE_NAME }).click();
  return 'downloaded';
}
