import { create as createAxios } from 'axios';

/** Resolves for every status, so that a test can assert on a refusal. */
export function createHttpClient(baseURL, token) {
  return createAxios({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
}

/** For set-up calls: returns the body, and throws on any refusal. */
export async function getBody(request) {
  const { status, data, config } = await request;
  if (status !== 200)
    throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

export async function listAllItems(http, url) {
  const items = [];
  let cursor;
  do {
    const page = await getBody(http.get(url, { params: { cursor } }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
