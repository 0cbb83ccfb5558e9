import type { recovery as english } from '../en/recovery';
import type { ChineseResource } from '../schema';

export const recovery: ChineseResource<typeof english> = {
  phone: '手机号',
  code: {
    label: '短信验证码',
    required: '请输入短信中的 6 位验证码。',
    send: '获取验证码',
    resend: '重新获取',
    resendIn: '{{seconds}} 秒后重发',
    sent: '如该号码已绑定账号，将收到验证码，5 分钟内有效。',
    tooSoon: '一分钟内已获取过验证码。请输入该验证码，或稍后重新获取。',
    limitReached: '获取次数过多，请在 {{time}} 之后再试。',
    refused: '验证码错误或已失效。超过 5 分钟或输错 5 次，请重新获取。',
  },
  password: {
    label: '新密码',
    hint: '至少 {{min}} 个字符。',
    tooShort: '密码至少需要 {{min}} 个字符。',
    tooLong: '密码不能超过 {{max}} 个字符。',
    unconfirmed: '没有收到结果，请重试。如重试时提示有误，说明新密码已经生效。',
  },
  reset: {
    introTitle: '忘记密码？',
    introMessage: '验证手机号后即可设置新密码，登录锁定也会同时解除。',
    submit: '设置新密码',
    done: '密码已重置，请用新密码登录。',
  },
  recover: {
    introTitle: '忘记账号？',
    introMessage: '验证加盟时登记的手机号即可查看。',
    submit: '查看我的账号',
    found: '您的账号是',
    signIn: '用此账号登录',
    resetToo: '密码也忘记了？',
  },
  help: {
    title: '收不到验证码或已换号？',
    message: '联系我们，加盟经理会协助处理。',
  },
};
