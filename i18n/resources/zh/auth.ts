import type { auth as english } from '../en/auth';
import type { ChineseResource } from '../schema';

export const auth: ChineseResource<typeof english> = {
  signIn: '登录',
  title: '欢迎使用兰源',
  subtitle: '登录后即可订购种苗、跟进订单。',
  expired: '登录已过期，请重新登录。购物车已为您保留。',
  account: '账号',
  accountRequired: '请输入账号。',
  password: '密码',
  passwordRequired: '请输入密码。',
  locked:
    '密码已连续输错 5 次，请在 {{minutes}} 分 {{seconds}} 秒后重试，或重置密码。',
  recoverAccount: '找回账号',
  resetPassword: '重置密码',
  join: '还没有账号？申请加盟',
};
