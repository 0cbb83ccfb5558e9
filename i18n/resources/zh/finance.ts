import type { finance as english } from '../en/finance';
import type { ChineseResource } from '../schema';

export const finance: ChineseResource<typeof english> = {
  account: {
    title: '我的账户',
    available: '可用金额',
    balance: '账户余额',
    escrow: '托管金额',
    unavailable: '未能加载',
    explanation:
      '订单款项在结算前由平台托管，其余账户余额可用于新订单或申请退款。',
    escrowOrders: '托管中的订单',
    noEscrowTitle: '没有托管中的款项',
    noEscrowMessage: '订单从首次付款到结算完成前会显示在这里。',
  },
  ledger: {
    title: '我的账单',
    emptyTitle: '还没有账单记录',
    emptyMessage: '定金、尾款、退款和结算经财务入账后会显示在这里。',
    filters: {
      deposit: '定金',
      balance: '尾款',
      refund: '退款',
      settlement: '结算',
    },
    kinds: {
      prepayment: '预存款',
      deposit: '定金',
      balance: '尾款',
      refund: '退款',
      settlement: '结算',
    },
    reversal: '{{kind}}（冲正）',
    intoEscrow: '转入托管',
    outOfEscrow: '解除托管',
    totalIn: '入账 {{amount}}',
    totalOut: '出账 {{amount}}',
  },
  statement: {
    share: '分享月度对账单',
    title: '月度对账单',
    fileName: '兰源对账单-{{month}}.csv',
    shareFailed: '对账单未能分享。',
  },
};
