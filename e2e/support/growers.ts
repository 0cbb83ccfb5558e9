import { randomInt, randomUUID } from 'node:crypto';
import type { Permission, UserRead } from '../../services/api/generated';
import { getDemoAccount } from './accounts';
import { signInGrower, type HttpClient } from './api';

interface BindingTerms {
  priceFen: number | null;
  months: string[];
  minQty?: number;
  qtyMultiple?: number;
}

export interface GrowerOptions {
  displayName?: string;
  managerName?: string;
  permissions?: Permission[];
  /** Each is bound to a different spec of the demo catalogue. */
  bindings?: BindingTerms[];
  hasAddress?: boolean;
}

export type TestGrower = Awaited<ReturnType<typeof createGrower>>;

async function bindSpecs(
  staff: HttpClient,
  userId: string,
  terms: BindingTerms[],
) {
  if (terms.length === 0) {
    return [];
  }
  const demoGrower = await signInGrower(getDemoAccount('qingzhou'));
  const { items } = await demoGrower.get(`/shop?limit=${terms.length}`);
  return Promise.all(
    terms.map((binding, index) =>
      staff.put<
        BindingTerms & {
          specId: string;
          varietyId: string;
          varietyName: string;
          size: string;
          stage: string;
        }
      >(`/admin/growers/${userId}/bindings/${items[index].specId}`, binding),
    ),
  );
}

/** Creates a grower that no other test uses. */
export async function createGrower(
  staff: HttpClient,
  { bindings = [], hasAddress = true, ...profile }: GrowerOptions = {},
) {
  const credentials = {
    account: `grower-${randomUUID().slice(0, 8)}`,
    password: randomUUID(),
  };
  const phone = `17${randomInt(100_000_000, 1_000_000_000)}`;
  const user = await staff.post<UserRead>('/admin/growers', {
    ...credentials,
    displayName: 'Songming Orchid Farm',
    phone,
    managerName: 'Lin Wei',
    managerPhone: '13900001234',
    permissions: [
      'shop',
      'orders',
      'production',
      'account',
      'ledger',
      'labels',
    ],
    ...profile,
  });
  const api = await signInGrower(credentials);
  const address = hasAddress
    ? await api.post('/addresses', {
        contact: 'Zhao Min',
        phone,
        region: '云南省 昆明市 嵩明县',
        detail: 'Greenhouse 3, 18 Huahui Road',
        isDefault: true,
      })
    : undefined;
  return {
    ...user,
    ...credentials,
    phone,
    api,
    addressId: address?.id as string | undefined,
    bindings: await bindSpecs(staff, user.id, bindings),
  };
}
