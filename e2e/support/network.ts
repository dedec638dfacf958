import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

const ALL_API_ROUTES = `${API_URL}/**`;

function applyOnlineState(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Airplane mode. The bundle still loads, as it does from a phone's disk, so a reload works. */
export async function setOnline(page: Page, isOnline: boolean) {
  if (isOnline) await page.unroute(ALL_API_ROUTES);
  else await page.route(ALL_API_ROUTES, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(applyOnlineState, isOnline);
  await page.evaluate(applyOnlineState, isOnline);
}

/** Answers API requests that match `pathGlob`, such as `/stories*`, with `json`. */
export async function stubResponse(page: Page, pathGlob: string, json: unknown, status = 200) {
  await page.route(API_URL + pathGlob, (route) =>
    route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

export async function stubServerError(page: Page, pathGlob = '/**') {
  await stubResponse(page, pathGlob, { code: 'service_unavailable', message: 'unavailable' }, 503);
}

/** Leaves matching requests unanswered, which holds a screen in its loading state. */
export async function suspendRequests(page: Page, pathGlob = '/**') {
  await page.route(API_URL + pathGlob, () => {});
}

/** Lets `editBody` change the real server's JSON answer in place. */
export async function editResponse(page: Page, pathGlob: string, editBody: (body: any) => void) {
  await page.route(API_URL + pathGlob, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
}
