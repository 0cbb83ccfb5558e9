import { getDemoAccount } from '../support/fixtures';
import { getVisible, openSection } from '../support/orders';
import { defineScene } from '../support/scenes';
import { defineSectionScenes } from '../support/sectionScenes';

const GROWER = getDemoAccount('qingzhou');

defineSectionScenes('account', 'escrow-orders');
defineSectionScenes('ledger', 'ledger-entry');

defineScene('ledger-filtered', async context => {
  await openSection(context, GROWER, 'ledger');
  await context.page.getByTestId('filter-balance').click();
  await context.page.getByTestId('ledger-entry').first().waitFor();
});

defineScene('ledger-no-match', async context => {
  await openSection(context, getDemoAccount('newgrower'), 'ledger');
  await context.page.getByTestId('filter-refund').click();
  await getVisible(context.page, 'no-match').waitFor();
});

defineScene('ledger-statement', async context => {
  await openSection(context, GROWER, 'ledger');
  await context.page.getByTestId('share-statement').click();
});

defineScene('ledger-long-values', async context => {
  const grower = await context.createGrower();
  const path = `/admin/growers/${grower.id}`;
  const note = '按年度加盟协议预存的种苗款项，已由财务核对入账。'.repeat(2);
  await context.staff.post(`${path}/prepayments`, {
    amountFen: 4_000_000_000,
    note,
  });
  await context.staff.post(`${path}/refunds`, { amountFen: 3_999_999_999 });
  await openSection(context, grower, 'ledger');
  await context.page.getByTestId('ledger-entry').first().waitFor();
});
