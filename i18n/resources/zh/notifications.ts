import type { notifications as english } from '../en/notifications';
import type { ChineseResource } from '../schema';

export const notifications: ChineseResource<typeof english> = {
  title: '消息',
  channel: '申请、订单和资金动态',
  view: '查看',
  unread: '未读',
  unreadCount: '{{total}} 条未读',
  allRead: '没有未读消息',
  markAllRead: '全部已读',
  emptyTitle: '还没有消息',
  emptyMessage: '采购申请、订单或资金有变动时，会在这里通知您。',
  emptyAction: '去订货',
  permission: {
    title: '手机通知未开启',
    message: '开启后，兰源运行期间有变动会及时提醒您。',
    enable: '开启通知',
  },
  other: {
    title: '有新的动态',
    message: '点击查看详情。',
  },
  events: {
    request: {
      reviewing: {
        title: '申请审核中',
        message: '加盟经理正在审核。',
      },
      accepted: {
        title: '申请已受理',
        message: '加盟经理将为您生成订单。',
      },
      rejected: {
        title: '申请已驳回',
        message: '点击查看原因。',
      },
      converted: {
        title: '申请已转为订单',
        message: '可在订单中查看定金和尾款。',
      },
      cancelled: {
        title: '申请已取消',
        message: '该申请不会生成订单。',
      },
    },
    order: {
      awaitingDeposit: {
        title: '订单待付定金',
        message: '支付定金后开始生产。',
      },
      inProduction: {
        title: '订单生产中',
        message: '苗圃正在培育您的种苗。',
      },
      ready: {
        title: '订单待发货',
        message: '请确认是否还有尾款待付。',
      },
      shipped: {
        title: '订单已发货',
        message: '种苗已在途中，请留意收货。',
      },
      settled: {
        title: '订单已结算',
        message: '款项已结清，订单完成。',
      },
      cancelled: {
        title: '订单已取消',
        message: '已付款项已退回可用金额。',
      },
    },
    productionOrder: {
      planned: {
        title: '生产单已排产',
        message: '已安排苗圃生产。',
      },
      growing: {
        title: '种苗培育中',
        message: '苗圃已开始培育。',
      },
      transferred: {
        title: '种苗已转场',
        message: '已转至另一苗圃继续培育。',
      },
      done: {
        title: '生产已完成',
        message: '种苗已达到约定规格。',
      },
    },
    ledger: {
      prepayment: { title: '预存款已入账', message: '已计入可用金额。' },
      deposit: {
        title: '定金已入账',
        message: '已记入账单。',
      },
      balance: {
        title: '尾款已入账',
        message: '结算前由平台托管。',
      },
      refund: {
        title: '退款已记录',
        message: '已记入账单。',
      },
      settlement: {
        title: '结算已完成',
        message: '托管款项已结算支付。',
      },
      reversal: {
        title: '账单记录已冲正',
        message: '此前的一笔记录已更正。',
      },
    },
  },
};
