import type { profile as english } from '../en/profile';
import type { ChineseResource } from '../schema';

export const profile: ChineseResource<typeof english> = {
  role: '加盟种植户',
  settings: '设置',
  notifications: '消息',
  unread: '{{count}} 条未读',
  requests: '我的申请',
  addresses: '收货地址',
  labels: '标签打印',
  contact: '联系我们',
  join: '申请加盟',
  depositsDue_other: '{{count}} 笔定金待付',
  paymentsDue_other: '{{count}} 笔款项待付',
  growing: '{{count}} 批培育中',
  summaryFailedTitle: '数据未能加载',
  signIn: '登录',
  visitorTitle: '已经加盟兰源？',
  visitorMessage: '登录后可订购种苗、跟进生产、查看账户并打印标签。',
  joinHint: '成为加盟种植户',
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '购物车和标签草稿会留在本机，下次登录可继续使用。',
};
