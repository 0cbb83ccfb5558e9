import { i18n } from '../../i18n';
import {
  buildOrderTimeline,
  buildProductionTimeline,
} from '../../screens/orders/timelines';

const t = i18n.getFixedT('en');
const at = '2025-02-28T16:30:00Z';

const createHistory = (...statuses: any[]) =>
  statuses.map(status => ({ status, at, note: '' }));
const summarise = (steps: { title: string; state: string }[]) =>
  steps.map(({ title, state }) => `${state}: ${title}`);

const PRODUCTION = {
  labName: 'Lab',
  nurseryName: 'A',
  frozen: false,
  transfers: [],
};

test('an open order lists the steps that remain', () => {
  const history = createHistory('awaitingDeposit', 'inProduction', 'ready');

  expect(
    summarise(buildOrderTimeline(t, { status: 'ready', history })),
  ).toEqual([
    'completed: Awaiting deposit',
    'completed: In production',
    'current: Ready to ship',
    'upcoming: Shipped',
    'upcoming: Settled',
  ]);
});

test('a cancelled order ends at its cancellation', () => {
  const history = createHistory('awaitingDeposit', 'cancelled');

  expect(
    summarise(buildOrderTimeline(t, { status: 'cancelled', history })),
  ).toEqual(['completed: Awaiting deposit', 'failed: Cancelled']);
});

test('production names the lab and each nursery in turn', () => {
  const steps = buildProductionTimeline(t, {
    ...PRODUCTION,
    status: 'transferred',
    nurseryName: 'C',
    history: createHistory('planned', 'growing', 'transferred', 'transferred'),
    transfers: [
      { fromNurseryName: 'A', toNurseryName: 'B', at, note: '' },
      { fromNurseryName: 'B', toNurseryName: 'C', at, note: '' },
    ],
  });

  expect(summarise(steps)).toEqual([
    'completed: Planned at Lab',
    'completed: Growing at A',
    'completed: Transferred to B',
    'current: Transferred to C',
    'upcoming: Done',
  ]);
});

test('frozen production has no upcoming step', () => {
  const history = createHistory('planned');

  const steps = buildProductionTimeline(t, {
    ...PRODUCTION,
    status: 'planned',
    frozen: true,
    history,
  });

  expect(summarise(steps)).toEqual(['completed: Planned at Lab']);
});
