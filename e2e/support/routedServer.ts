import { expect, type Page } from '@playwright/test';

import { nodeRandom } from '@test/database';

import { FAKE_SERVER_URL } from '../../dev/fakeServer/fakeAdapter';
import { createFakeServer, type FakeServer } from '../../dev/fakeServer/fakeServer';
import type { FakeRequest, FakeResponse } from '../../dev/fakeServer/http';
import { openApp, type OpenAppOptions } from './app';
import type { CodeSource } from './syncFlows';

type Interception = FakeResponse | 'offline' | undefined;

const CORS_HEADERS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };

/** The fake server in the test's process, where it outlives a reload and can be tampered with. */
export class RoutedServer implements CodeSource {
  private lastLogLine = '';
  readonly fake: FakeServer = createFakeServer({
    clock: Date,
    random: nodeRandom,
    log: (line) => (this.lastLogLine = line),
  });
  /** Runs before each request, and can delay it or replace its response. */
  intercept: (request: FakeRequest) => Interception | Promise<Interception> = () => undefined;

  async readCode(email: string): Promise<string> {
    await expect.poll(() => this.lastLogLine).toContain(email);
    const code = this.lastLogLine.slice(-6);
    this.lastLogLine = '';
    return code;
  }

  /** Holds the requests that `isMatch` accepts until the returned function is called. */
  holdRequests(isMatch: (request: FakeRequest) => boolean): () => void {
    let release = (): void => undefined;
    const released = new Promise<undefined>((resolve) => (release = () => resolve(undefined)));
    this.intercept = (request) => (isMatch(request) ? released : undefined);
    return release;
  }

  async openApp(page: Page, options: OpenAppOptions): Promise<void> {
    await page.route(`${FAKE_SERVER_URL}/**`, async (route) => {
      const url = new URL(route.request().url());
      const request = {
        route: `${route.request().method()} ${url.pathname}`,
        token: route.request().headers().authorization?.replace('Bearer ', '') ?? '',
        query: Object.fromEntries(url.searchParams),
        body: route.request().postData() ?? undefined,
      };
      const response = (await this.intercept(request)) ?? this.fake.handleRequest(request);
      if (response === 'offline') return route.abort();
      const { status, headers, body } = response;
      await route.fulfill({ status, headers: { ...headers, ...CORS_HEADERS }, json: body });
    });
    await openApp(page, { ...options, devSettings: { serverUrl: FAKE_SERVER_URL } });
  }
}
