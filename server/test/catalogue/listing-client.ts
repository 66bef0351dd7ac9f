const MAX_PAGE_COUNT = 200;

export function getListing(server, query) {
  const parameters = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
  return server.guest.get(`/products?${parameters}`);
}

/** Follows every cursor. Returns the first page, with the items of all pages. */
export async function getWholeListing(server, query) {
  const firstPage = await getListing(server, query);
  const items = [...firstPage.items];
  let cursor = firstPage.nextCursor;
  for (let pageCount = 1; cursor && pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await getListing(server, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { ...firstPage, items };
}

export function getIds(items) {
  return items.map(({ id }) => id);
}
