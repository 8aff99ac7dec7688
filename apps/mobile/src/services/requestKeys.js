import { newUuid } from '../platform/uuid';
import { createDeviceStore } from './deviceStore';

/** For each action, the last write that the server has not answered: `{request, key}`. */
export const useUnansweredWrites = createDeviceStore('unanswered-writes', () => ({}), {
  perPlayer: true,
});

const remember = (action, write) => useUnansweredWrites.setState({ [action]: write });

/**
 * Sends a write under a request key that is on the device before the request leaves. The same
 * request reuses the key until the server answers, so a lost reply cannot make it happen twice.
 * @param {string} action such as `hold`
 * @param {*} request everything that tells one such write from another
 * @param {(key: string, repeated: boolean) => Promise} send
 */
export async function sendWithSavedKey(action, request, send) {
  const unanswered = useUnansweredWrites.getState()[action];
  const repeated = JSON.stringify(unanswered?.request) === JSON.stringify(request);
  const key = repeated ? unanswered.key : newUuid();
  await remember(action, { request, key });

  try {
    const result = await send(key, repeated);
    await remember(action, null);
    return result;
  } catch (error) {
    // A request that was turned away at the door says nothing about an earlier one.
    if (!error.outcomeUnknown && error.code !== 'rate_limited') await remember(action, null);
    throw error;
  }
}
