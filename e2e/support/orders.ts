import type { Page } from '@playwright/test';
import type { OrderRead } from '../../services/api/generated';
import type { Credentials } from './accounts';
import type { HttpClient } from './api';
import type { AppDriver } from './AppDriver';
import type { TestGrower } from './growers';
import { createRequest } from './ordering';

export type MeSection = 'orders' | 'production-orders' | 'account' | 'ledger';

export async function openMe(app: AppDriver, as: Credentials) {
  await app.launch({ as });
  await app.openTab('me');
}

export async function openSection(
  { app, page }: { app: AppDriver; page: Page },
  as: Credentials,
  section: MeSection,
) {
  await openMe(app, as);
  await page.getByTestId(`me-${section}`).click();
}

/** Screens lower in a stack stay in the page, hidden. */
export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function convertRequest(
  staff: HttpClient,
  requestId: string,
  depositFen: number,
) {
  await staff.post(`/admin/requests/${requestId}/accept`, {});
  return staff.post<OrderRead>(`/admin/requests/${requestId}/convert`, {
    depositFen,
  });
}

/** Orders `qty` of each of the grower's bindings. */
export async function createOrder(
  staff: HttpClient,
  grower: TestGrower,
  { qty = 100, depositFen = 30_000 } = {},
) {
  return convertRequest(
    staff,
    (await createRequest(grower, qty)).id,
    depositFen,
  );
}

export function planProduction(
  staff: HttpClient,
  order: OrderRead,
  names = { labName: 'Foshan Lab', nurseryName: 'Zhangzhou No. 2' },
) {
  const [{ specId, qty }] = order.lines;
  return staff.post(`/admin/orders/${order.id}/production-orders`, {
    specId,
    qty,
    dueMonth: order.arrivalMonth,
    ...names,
  });
}
