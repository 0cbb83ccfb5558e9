import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { HttpClient } from './api';

export function createPhoneNumber() {
  return `136${randomInt(10_000_000, 100_000_000)}`;
}

export async function fillJoinForm(page: Page, phone: string) {
  await page.getByTestId('join-name').fill('陈静');
  await page.getByTestId('join-phone').fill(phone);
  await page.getByTestId('join-region').click();
  for (const name of ['广东省', '广州市', '从化区']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByTestId('join-scale').fill('每年 5 万株');
}

export async function findApplications(staff: HttpClient, phone: string) {
  const { items } = await staff.get<{ items: { id: string; phone: string }[] }>(
    '/admin/applications?limit=100',
  );
  return items.filter(application => application.phone === phone);
}
