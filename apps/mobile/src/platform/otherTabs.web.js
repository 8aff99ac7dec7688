/** @param {(key: string) => void} listener hears each storage key that another tab writes */
export const onWriteByOtherTab = (listener) =>
  window.addEventListener('storage', ({ key }) => listener(key));
