import { MINUTE_MS } from '@swathline/domain/time';
import { expect, test } from 'vitest';
import { generateEmail } from '../../../test/support/fixtures';
import { createHttpClient, getBody } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const http = createHttpClient(server.url);

async function requestCode(email = generateEmail()) {
  await getBody(http.post('/auth/code', { email }));
  const code = (await server.listMail(email)).at(-1).subject.match(/\d{6}/)[0];
  return { email, code };
}

function verifyCode(body) {
  return http.post('/auth/verify', body);
}

function sendWrongCodes({ email, code }, count) {
  return Promise.all(
    Array.from({ length: count }, () =>
      verifyCode({ email, code: code === '000000' ? '000001' : '000000' }),
    ),
  );
}

test('exchanges the mailed code for a working token', async () => {
  const { token } = await getBody(verifyCode(await requestCode()));
  expect((await createHttpClient(server.url, token).get('/robots')).data).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('accepts an address in capitals and a code with spaces', async () => {
  const { email, code } = await requestCode();
  const { data } = await verifyCode({
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(data.user.email).toBe(email);
});

test('refuses a code that was already used', async () => {
  const credentials = await requestCode();
  await getBody(verifyCode(credentials));
  expect((await verifyCode(credentials)).data.code).toBe('codeExpired');
});

test('refuses a code after 10 minutes', async () => {
  const credentials = await requestCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await verifyCode(credentials)).data.code).toBe('codeExpired');
});

test('answers 429 with a 60 s wait after three wrong codes', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 3);
  expect(await verifyCode(credentials)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '60' },
  });
});

test('keeps a code void after the wait', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 3);
  server.clock.advance(MINUTE_MS);
  expect((await verifyCode(credentials)).data.code).toBe('codeExpired');
});

test.each([
  [59, 429],
  [60, 200],
])('answers a new code %i s into the wait with %i', async (elapsedS, expectedStatus) => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 3);
  server.clock.advance(elapsedS * 1000);
  expect((await verifyCode(await requestCode(credentials.email))).status).toBe(expectedStatus);
});

test('checks only three of twenty parallel wrong codes', async () => {
  const responses = await sendWrongCodes(await requestCode(), 20);
  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(3);
});

test('sends at most ten codes an hour to an address', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 12 }, () => http.post('/auth/code', { email })));
  expect(await server.listMail(email)).toHaveLength(10);
});

test('stores no token in clear', async () => {
  const { token } = await getBody(verifyCode(await requestCode()));
  expect(JSON.stringify(await server.runSql('select * from auth_sessions'))).not.toContain(token);
});

test('limits the codes that one client requests', async () => {
  await requestCode();
  await server.runSql("update rate_limits set attempt_count = 200 where key like 'client:%'");
  expect((await http.post('/auth/code', { email: generateEmail() })).status).toBe(429);
});
