export const finance = {
  account: {
    title: 'My account',
    available: 'Available',
    balance: 'Balance',
    escrow: 'In escrow',
    unavailable: 'Not loaded',
    explanation:
      'What you pay for an order is held in escrow until the order is settled. The rest of your balance is available for new orders or a refund.',
    escrowOrders: 'Held for orders',
    noEscrowTitle: 'Nothing in escrow',
    noEscrowMessage:
      'An order is listed here from its first payment until it is settled.',
  },
  ledger: {
    title: 'My ledger',
    emptyTitle: 'No entries yet',
    emptyMessage:
      'Deposits, balance payments, refunds and settlements appear here once finance records them.',
    filters: {
      deposit: 'Deposit',
      balance: 'Balance',
      refund: 'Refund',
      settlement: 'Settlement',
    },
    kinds: {
      prepayment: 'Prepayment',
      deposit: 'Deposit',
      balance: 'Balance payment',
      refund: 'Refund',
      settlement: 'Settlement',
    },
    reversal: '{{kind}} reversed',
    intoEscrow: 'Into escrow',
    outOfEscrow: 'Out of escrow',
    totalIn: 'In\u00a0{{amount}}',
    totalOut: 'Out\u00a0{{amount}}',
  },
  statement: {
    share: 'Share a monthly statement',
    title: 'Monthly statement',
    fileName: 'Lanyuan-statement-{{month}}.csv',
    shareFailed: 'The statement could not be shared.',
  },
};
