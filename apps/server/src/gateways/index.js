import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/**
 * What a gateway knows of one order. `open` means that no money has moved yet but still may.
 * @typedef {{state: 'charged', amountKRW: number, providerRef: string}
 *   | {state: 'failed', reason: 'declined' | 'cancelled' | 'voided'}
 *   | {state: 'open'}} Outcome
 */

/**
 * A payment gateway; docs/gateways.md explains each call. Every call may be repeated, takes a
 * `signal` that aborts when the server stops waiting, and throws when it has no answer.
 * @typedef {object} Gateway
 * @property {string} name
 * @property {boolean} testMode true when no real money moves
 * @property {(order: {orderId, amountKRW, title}) => Promise<object>} prepare
 * @property {(order: {orderId, amountKRW, proof}) => Promise<Outcome>} confirm
 * @property {(order: {orderId}) => Promise<Outcome>} lookUp
 * @property {(order: {orderId}) => Promise<Outcome>} void never answers `open`
 * @property {(refund: {orderId, providerRef, refundKey, amountKRW}) => Promise<void>} refund
 * @property {(notice: {headers, body}) => Promise<{orderId: string} | null>} readNotice
 */

/**
 * @param {string} name `local`, or the path of a module that exports `createGateway`
 * @param {{db: object, env: object}} resources
 * @returns {Promise<Gateway>}
 */
export async function loadGateway(name, resources) {
  const location = name === 'local' ? './local/index.js' : pathToFileURL(resolve(name));
  const { createGateway } = await import(location);
  return createGateway(resources);
}
