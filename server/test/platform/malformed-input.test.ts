import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grantAdmin } from '../../src/accounts/admin-role';
import { SERVER_MODULES } from '../../src/modules';
import { createFileForm } from '../support/api-client';
import { createMalformedFields, createMalformedInput, malformedValue } from '../support/malformed-input';
import { populateMarket } from '../support/populate-market';
import { useTestServer } from '../support/use-test-server';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 12);

const server = await useTestServer();
const market = await populateMarket(server);
// As the owner and an admin, this caller passes every access rule.
const caller = market.store.owner;
await grantAdmin(server.database, caller.phone);

const KNOWN_VALUES = {
  storeId: market.store.id,
  productId: market.product.id,
  orderId: market.pendingOrder.id,
  buyerId: market.buyer.id,
  memberId: market.staff.memberId,
  reviewId: market.review.id,
  reportId: market.report.id,
  replyId: market.cannedReply.id,
  conversationId: market.conversation.id,
  courseId: market.course.id,
  lessonId: market.course.lessons[0].id,
  addressId: (await caller.post('/me/addresses', market.address)).id,
  licencePhotoUrl: market.photoUrl,
  phone: '07801234567',
  contactPhone: '07801234567',
  code: '123456',
  from: '2026-01-01',
  to: '2026-01-31',
  expectedTotalIqd: market.pendingOrder.totalIqd,
};

const routes = SERVER_MODULES.flatMap((module) => module.routes);
const socketEvents = SERVER_MODULES.flatMap((module) => module.socketEvents ?? []);

/** Fills a route's path with existing ids; `/orders/:id` takes `orderId`. */
function fillPath(pathPattern) {
  return pathPattern
    .replace(/\/(\w+?)e?s\/:id/, (match, entityName) => match.replace(':id', `:${entityName}Id`))
    .replace(/:(\w+)/g, (_match, name) => KNOWN_VALUES[name]);
}

function toText(value) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
}

function toQueryString(query) {
  const entries = Object.entries(query);
  return new URLSearchParams(
    entries.flatMap(([key, value]) => [value].flat().map((item) => [key, toText(item)])),
  );
}

async function assertNoServerError({ arbitrary, fieldCount }, send) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const { error } = await send(input);
    expect(['internal', 'unavailable'], server.getErrorLogs().at(-1)?.err.stack).not.toContain(error?.code);
    server.logLines.length = 0;
  });
  await fc.assert(property, { seed: 1, numRuns: RUNS_PER_FIELD * fieldCount, endOnFailure: true });
}

async function sendRequest(method, path, body = undefined) {
  return (await caller.request(method, path, body)).body;
}

test.each(routes.filter((route) => route.query))(
  'a malformed query to $method $path is no server error',
  ({ method, path, query }) =>
    assertNoServerError(createMalformedFields(query, KNOWN_VALUES), (input) =>
      sendRequest(method, `${fillPath(path)}?${toQueryString(input)}`),
    ),
);

test.each(socketEvents)(
  'a malformed $name event is acknowledged without a server error',
  async ({ name, payload }) => {
    const socket = await caller.connectSocket();
    await assertNoServerError(createMalformedInput(payload, KNOWN_VALUES), (input) =>
      socket.emitWithAck(name, input),
    );
  },
);

test.each(routes.filter((route) => route.multipart))(
  'a malformed upload to $path is no server error',
  ({ method, path }) => {
    const arbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 200 }).map((bytes) => createFileForm(bytes)),
      fc.constant(new FormData()),
      malformedValue,
    );
    return assertNoServerError({ arbitrary, fieldCount: 1 }, (body) =>
      sendRequest(method, `${fillPath(path)}?kind=product`, body),
    );
  },
);

test.each(routes.filter((route) => route.path.includes(':')))(
  'a malformed id in $method $path is no server error',
  ({ method, path }) =>
    assertNoServerError({ arbitrary: malformedValue, fieldCount: 1 }, (value) =>
      sendRequest(method, path.replace(/:\w+/g, `x${encodeURIComponent(toText(value))}`)),
    ),
);

test.each(routes.filter((route) => route.body))(
  'a malformed body to $method $path is no server error',
  ({ method, path, body }) =>
    assertNoServerError(createMalformedInput(body, KNOWN_VALUES), (input) =>
      sendRequest(method, fillPath(path), input),
    ),
);
