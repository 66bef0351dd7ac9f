import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { terminateConnections } from '../../../dev/database/manage-database';
import { createAccessTokens } from '../../src/platform/access-tokens';
import { createDatabase } from '../../src/platform/database/create-database';
import { createApiClient } from '../support/api-client';
import { createCheckoutBody, createFactories } from '../support/factories';
import { createProductionEnvironment, startServerProcess } from '../support/server-process';
import { listLedgerViolations } from '../support/stock-ledger';

const BUYER_COUNT = 6;
const ROUND_COUNT = Number(process.env.DRILL_ROUNDS ?? 12);
const RETRY_OPTIONS = { timeout: 30_000, interval: 50 };

/** A client behind a load balancer: it repeats an unanswered or unavailable request on the next server. */
function createRetryingClient(servers, user, firstServerIndex) {
  let serverIndex = firstServerIndex;
  let socket;
  const getNextClient = () => createApiClient(servers[serverIndex++ % servers.length].url, user.accessToken);

  function sendRequest(method, path, body = undefined, headers = {}) {
    return vi.waitFor(async () => {
      const response = await getNextClient().request(method, path, body, headers);
      if (response.code === 'unavailable') throw new Error(`${method} ${path} is unavailable`);
      return response;
    }, RETRY_OPTIONS);
  }

  function sendMessage(message) {
    return vi.waitFor(async () => {
      if (!socket?.connected) socket = await getNextClient().connectSocket();
      const acknowledgement = await socket.timeout(10_000).emitWithAck('message:send', message);
      if (acknowledgement.error?.code === 'unavailable') throw new Error('message:send is unavailable');
      return acknowledgement;
    }, RETRY_OPTIONS);
  }

  return { sendRequest, sendMessage };
}

async function createMarket(environment, serverUrl) {
  const database = createDatabase({ connectionString: environment.DATABASE_URL, max: 2 }, () => {});
  onTestFinished(() => database.destroy());
  const factories = createFactories(
    { database, accessTokens: createAccessTokens(environment.TOKEN_SECRET) },
    serverUrl,
  );
  const store = await factories.createStore();
  const product = await factories.createProduct(store, { stock: 1_000_000 });
  const buyers = await Promise.all(Array.from({ length: BUYER_COUNT }, () => factories.createUser()));
  return { database, store, product, buyers };
}

/** Orders, answers and chats for `ROUND_COUNT` rounds, and returns what the servers acknowledged. */
async function runBuyer({ store, product }, servers, buyer, buyerIndex, onRound) {
  const [buyerClient, ownerClient] = [buyer, store.owner].map((user) =>
    createRetryingClient(servers, user, buyerIndex),
  );
  const checkoutBody = await createCheckoutBody(buyer, [[product, 1]]);
  const { id: conversationId } = await buyer.post('/conversations', { type: 'store', storeId: store.id });
  const acknowledged = { buyer, conversationId, orders: [], messageIds: [] };

  for (let round = 0; round < ROUND_COUNT; round++) {
    const checkout = await buyerClient.sendRequest('POST', '/orders', checkoutBody, {
      'idempotency-key': randomUUID(),
    });
    const [{ id }] = checkout.body.orders;
    const status = round % 2 ? 'confirmed' : 'rejected';
    const move = await ownerClient.sendRequest('POST', `/orders/${id}/status`, { status, reason: 'سبب' });
    // A repeat of a move whose response was lost reports the status that the first attempt set.
    expect(move.body.status ?? move.body.error.details?.status).toBe(status);
    acknowledged.orders.push({ id, status });

    const { message } = await buyerClient.sendMessage({
      conversationId,
      clientId: randomUUID(),
      text: `رسالة ${round}`,
    });
    acknowledged.messageIds.push(message.id);
    await onRound();
  }
  return acknowledged;
}

async function readAllPages(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}?limit=100${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items.reverse();
}

test(
  'nothing acknowledged is lost or doubled when a server is killed and the database connections are cut',
  { timeout: 600_000 },
  async () => {
    const environment = await createProductionEnvironment();
    const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
    const [survivingServer, killedServer] = servers;
    const market = await createMarket(environment, survivingServer.url);
    const reportsPath = `/stores/${market.store.id}/reports`;
    const reportIds = [];

    let completedRoundCount = 0;
    async function injectFaultsMidway() {
      if (++completedRoundCount !== (BUYER_COUNT * ROUND_COUNT) / 2) return;
      for (const [index, format] of ['pdf', 'xlsx', 'pdf', 'xlsx'].entries()) {
        reportIds.push(
          (
            await market.store.owner.post(reportsPath, {
              from: '2026-01-01',
              to: `2026-01-1${index}`,
              format,
            })
          ).id,
        );
      }
      killedServer.child.kill('SIGKILL');
      await terminateConnections(environment.DATABASE_URL);
    }
    const results = await Promise.all(
      market.buyers.map((buyer, index) => runBuyer(market, servers, buyer, index, injectFaultsMidway)),
    );

    for (const { buyer, conversationId, orders, messageIds } of results) {
      expect(await readAllPages(buyer, '/orders')).toMatchObject(orders);
      expect(
        (await readAllPages(buyer, `/conversations/${conversationId}/messages`)).map(({ id }) => id),
      ).toEqual(messageIds);
    }
    expect(await listLedgerViolations(market.database)).toEqual([]);
    const readReportStatuses = () =>
      Promise.all(reportIds.map(async (id) => (await market.store.owner.get(`${reportsPath}/${id}`)).status));
    await expect.poll(readReportStatuses, { timeout: 90_000, interval: 500 }).toEqual(Array(4).fill('ready'));
  },
);
