import type { errors as english } from '../en/errors';
import type { ChineseResource } from '../schema';

export const errors: ChineseResource<typeof english> = {
  unknown: '操作未成功，请重试。',
  codes: {
    network: '无法连接服务器，请检查网络后重试。',
    timeout: '网络太慢，请到信号较好的地方重试。',
    validationFailed: '部分内容有误，请检查后重试。',
    notFound: '该内容已不存在。',
    payloadTooLarge: '内容过多，无法一次发送。',
    rateLimited: '操作过于频繁，请稍后再试。',
    illegalTransition: '状态刚刚发生变化，无法再进行此操作。',
    serviceUnavailable: '服务暂时不可用，请稍后再试。',
    unauthenticated: '登录已过期，请重新登录。',
    invalidCredentials: '账号或密码不正确。',
    signInLocked: '密码错误次数过多，请稍后再试。',
    appAccessDisabled: '该账号未开通 App 使用权限，请联系加盟经理。',
    permissionDenied: '您的账号未开通此功能，请联系加盟经理。',
    addressLimitReached: '地址数量已达上限，请先删除一个地址。',
    invalidResetCode: '验证码不正确或已过期。',
  },
  fields: {
    required: '请填写此项。',
    invalid: '填写有误。',
    tooShort: '内容太短。',
    tooLong: '内容太长。',
    tooSmall: '数值太小。',
    tooLarge: '数值太大。',
    duplicate: '已被使用。',
    notFound: '该内容已不存在。',
    invalidPhone: '请输入 11 位中国大陆手机号。',
    invalidMonth: '请选择可订的月份。',
    invalidCode: '该码无效。',
    wrongPassword: '密码不正确。',
  },
};
