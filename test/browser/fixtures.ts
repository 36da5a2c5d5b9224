import { expect, test as base } from '@playwright/test';

/** Fails a test whose page logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
    );
    await provide(page);
    expect(problems).toEqual([]);
  },
});
