export const notifications = {
  title: 'Notifications',
  channel: 'Requests, orders and payments',
  view: 'View',
  unread: 'New',
  unreadCount: '{{total}} unread',
  allRead: 'Nothing unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications yet',
  emptyMessage:
    'When a request, an order or a payment changes, you will see it here.',
  emptyAction: 'Go to Shop',
  permission: {
    title: 'Phone notifications are off',
    message: 'Switch them on to hear of changes while Lanyuan is running.',
    enable: 'Switch on',
  },
  other: {
    title: 'There is an update',
    message: 'Open it to see what changed.',
  },
  events: {
    request: {
      reviewing: {
        title: 'Request under review',
        message: 'Your manager is checking it now.',
      },
      accepted: {
        title: 'Request accepted',
        message: 'Your manager will turn it into an order.',
      },
      rejected: {
        title: 'Request rejected',
        message: 'Open it to read the reason.',
      },
      converted: {
        title: 'Order created',
        message: 'Your request has become an order.',
      },
      cancelled: {
        title: 'Request cancelled',
        message: 'No order will be made from it.',
      },
    },
    order: {
      awaitingDeposit: {
        title: 'Deposit due',
        message: 'Production starts once it is paid.',
      },
      inProduction: {
        title: 'Order in production',
        message: 'The nursery is growing your plants.',
      },
      ready: {
        title: 'Order ready to ship',
        message: 'Check whether a balance is due.',
      },
      shipped: {
        title: 'Order shipped',
        message: 'Your plants are on their way.',
      },
      settled: {
        title: 'Order settled',
        message: 'It is fully paid and closed.',
      },
      cancelled: {
        title: 'Order cancelled',
        message: 'Anything you paid is available in your account again.',
      },
    },
    productionOrder: {
      planned: {
        title: 'Production planned',
        message: 'A nursery has been assigned.',
      },
      growing: {
        title: 'Plants growing',
        message: 'The nursery has started on them.',
      },
      transferred: {
        title: 'Plants transferred',
        message: 'They have moved to another nursery.',
      },
      done: {
        title: 'Production finished',
        message: 'The plants have reached their size.',
      },
    },
    ledger: {
      prepayment: {
        title: 'Prepayment recorded',
        message: 'It is now available to spend.',
      },
      deposit: {
        title: 'Deposit recorded',
        message: 'It is now in your ledger.',
      },
      balance: {
        title: 'Balance payment recorded',
        message: 'It is held in escrow until settlement.',
      },
      refund: {
        title: 'Refund recorded',
        message: 'It is now in your ledger.',
      },
      settlement: {
        title: 'Settlement recorded',
        message: 'The amount in escrow has been paid out.',
      },
      reversal: {
        title: 'Ledger entry corrected',
        message: 'An earlier entry was reversed.',
      },
    },
  },
};
