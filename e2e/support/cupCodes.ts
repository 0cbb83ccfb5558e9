import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { HttpClient } from './api';

export async function findVariety(staff: HttpClient, name: string) {
  const { items } = await staff.get(
    `/varieties?search=${encodeURIComponent(name)}`,
  );
  return items[0];
}

/** Generates a batch of one code, which nobody has queried. */
export async function createCupCode(staff: HttpClient): Promise<string> {
  const batchNo = `B2408-${randomUUID().slice(0, 6).toUpperCase()}`;
  await staff.post('/admin/cup-codes', {
    varietyId: (await findVariety(staff, 'Ink Drop')).id,
    batchNo,
    nurseryName: 'Zhangzhou No. 2',
    producedOn: '2024-08-14',
    count: 1,
  });
  return (await staff.get(`/admin/cup-codes?batchNo=${batchNo}`)).items[0].code;
}

export async function getQueryCount(
  staff: HttpClient,
  code: string,
): Promise<number> {
  return (await staff.get(`/admin/cup-codes/${code}`)).queryCount;
}

export async function typeCupCode(page: Page, text: string) {
  await page.getByTestId('verify-code').fill(text);
  await page.getByTestId('verify-submit').click();
}
