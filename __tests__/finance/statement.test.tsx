import { toShanghaiMonth } from '../../domain/dates';
import { StatementAction } from '../../screens/finance/StatementAction';
import { pressInOrder } from '../support/app';
import { renderWithProviders } from '../support/render';

test.each([
  ['kept', '\uFEFFDate,Amount'],
  ['removed', 'Date,Amount'],
])(
  'a statement has one byte order mark when the decoder %s it',
  async (_name, body) => {
    const { server, standIns } = await renderWithProviders(
      <StatementAction oldestMonth={undefined} />,
    );
    server.setRoute('GET /ledger/statement', { body });

    await pressInOrder(
      'share-statement',
      `option-${toShanghaiMonth(Date.now())}`,
    );

    expect(standIns.sharing.getState().sharedFiles).toMatchObject([
      { text: '\uFEFFDate,Amount' },
    ]);
  },
);
