import { test as base, expect } from '@playwright/test';

import { signInWithTokens } from './actions';
import { createSite, createUser, signInDemoUser } from './api';

/** Printed by libraries in a browser, not by the app. */
const FOREIGN_CONSOLE_MESSAGES = [
  /Failed to load resource/,
  /WebSocket is closed before the connection is established/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  // Redux Toolkit times its development checks, and a busy machine exceeds the threshold.
  /StateInvariantMiddleware took \d+ms/,
];

/** Each test gets its own admin, and a site and people of that admin when it asks for them. */
export const test = base.extend({
  admin: async ({ firstAdmin }, provide) =>
    provide(await createUser(firstAdmin, 'admin', 'Daniel Reyes', [])),
  firstAdmin: [async ({}, provide) => provide(await signInDemoUser('nora')), { scope: 'worker' }],
  guard: async ({ admin, site }, provide) =>
    provide(await createUser(admin, 'guard', 'Amara Okafor', [site.id])),

  /** Opens a new phone, signed in as `user` if given. The test fails on any console error. */
  openPhone: async ({ browser }, provide) => {
    const pages = [];
    const problems = [];
    await provide(async (user?) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (
          isProblem &&
          !FOREIGN_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()))
        ) {
          problems.push(message.text());
        }
      });
      await page.goto(process.env.E2E_PREVIEW_URL);
      if (user) {
        await signInWithTokens(page, user);
      }
      return page;
    });
    // A route handler that is still running would otherwise fail the test as its context closes.
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },

  secretary: async ({ admin, site }, provide) =>
    provide(await createUser(admin, 'secretary', 'Mei Chen', [site.id])),
  site: async ({ admin }, provide) => provide(await createSite(admin)),
});

export { expect };
