import { expect, type Page } from '@playwright/test';
import { createHttpClient, type HttpClient } from './api';
import type { AppDriver } from './AppDriver';
import type { TestGrower } from './growers';
import { createRequest, MARCH } from './ordering';

/** Options for `createGrower` that `createRequest` needs. */
export const WITH_BINDING = {
  bindings: [{ priceFen: 80_000, months: [MARCH] }],
};

/** Takes a new request to an order in production, which notifies of every kind of record. */
export async function createOrderInProduction(
  staff: HttpClient,
  grower: TestGrower,
) {
  const request = await createRequest(grower, 100_000);
  const depositFen = request.totalFen / 2;
  await staff.post(`/admin/requests/${request.id}/accept`);
  const order = await staff.post(`/admin/requests/${request.id}/convert`, {
    depositFen,
  });
  await staff.post(`/admin/orders/${order.id}/payments`, {
    type: 'deposit',
    amountFen: depositFen,
  });
  await staff.post(`/admin/orders/${order.id}/production-orders`, {
    specId: grower.bindings[0]!.specId,
    qty: 100_000,
    dueMonth: MARCH,
    labName: 'Kunming Lab',
    nurseryName: 'Zhangzhou No. 2',
  });
}

/** Resolves once the server has accepted the socket that `action` opens. */
export async function waitForLiveSocket(page: Page, action: Promise<unknown>) {
  const socketReady = new Promise(resolve =>
    page.on('websocket', socket => socket.once('framereceived', resolve)),
  );
  await Promise.all([socketReady, action]);
}

export async function openFromMe(app: AppDriver, page: Page, testId: string) {
  await app.openTab('me');
  await page.getByTestId(testId).click();
}

/** Asks for a code on the open screen, and returns it once the worker has sent it. */
export async function receiveSmsCode(page: Page, phone: string) {
  await page.getByTestId('recovery-phone').fill(phone);
  await page.getByTestId('recovery-send-code').click();
  let sms: { text: string; code: string } | undefined;
  await expect
    .poll(
      async () => {
        const messages = await createHttpClient().get('/dev/messages');
        sms = messages.find(
          ({ recipient }: { recipient: string }) => recipient === phone,
        );
        return sms;
      },
      { timeout: 30_000 },
    )
    .toBeDefined();
  return sms!;
}
