import { after, before } from 'node:test';
import { loadGateway } from '../../src/gateways/index.js';
import { openTestDatabase } from '../support/database.js';
import { gatewayContract } from './contract.js';

let database;
let gateway;

before(async () => {
  database = await openTestDatabase();
  gateway = await loadGateway('local', { db: database.db, approvalDelayMs: 0 });
});
after(() => database.close());

gatewayContract({
  gateway: () => gateway,
  approve: async () => ({}),
  async decline() {
    gateway.script(['decline']);
    return {};
  },
  async balanceOf(orderId) {
    const order = await gateway.book.find(orderId);
    return order ? order.chargedKRW - order.refundedKRW : 0;
  },
  noticeFor: async (orderId) => ({ headers: {}, body: JSON.stringify({ orderId }) }),
});
