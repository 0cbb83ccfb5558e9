import type { verification as english } from '../en/verification';
import type { ChineseResource } from '../schema';

export const verification: ChineseResource<typeof english> = {
  title: '正品验证',
  subtitle: '扫描杯身上的防伪码',
  codeLabel: '或手动输入防伪码',
  codeHint: '12 至 20 位字母和数字',
  submit: '立即验证',
  codeErrors: {
    empty: '请输入杯身上印的防伪码。',
    invalidCharacter: '防伪码只包含字母和数字。',
    tooShort: '位数不够，防伪码至少有 12 位。',
    tooLong: '位数太多，防伪码最多 20 位。',
  },
  scanner: {
    label: '相机画面，请对准杯身上的二维码。',
    torchOn: '打开手电筒',
    torchOff: '关闭手电筒',
    foreignTitle: '这不是兰源的防伪二维码',
    foreignMessage: '如果它印在杯身上，请输入旁边的防伪码。',
    sameCode: '这个防伪码刚刚验证过。',
    checkAgain: '再次验证',
    consentTitle: '扫码未启用',
    consentMessage: '同意隐私政策后才会启动相机。您仍可手动输入防伪码。',
    promptTitle: '用相机扫码',
    promptMessage: '相机只用于识别二维码，画面不会保存或上传。',
    allow: '开启相机',
    deniedTitle: '相机权限未开启',
    deniedMessage: '请在设置中允许使用相机，或在下方输入防伪码。',
    failedTitle: '相机暂时无法使用',
    failedMessage: '请在下方输入防伪码。',
  },
  result: {
    title: '验证结果',
    headings: {
      genuine: '正品种苗',
      repeat: '此码已被查询过',
      notFound: '未查到此码',
      revoked: '此码已作废',
      failed: '验证未完成',
      limited: '查询过于频繁',
    },
    explanations: {
      genuine: '您是第一位查询此码的人。',
      repeat:
        '此码已被查询 {{queryCount}} 次，首次查询于 {{date}}。如非您本人查询，请谨防假冒。',
      notFound:
        '兰源没有发放过这个防伪码。请与杯身核对；如输入无误，请向卖家核实种苗来源。',
      revoked: '兰源已作废此码，它不能再作为正品凭证。请向卖家核实种苗来源。',
      failed: '没有收到查询结果，暂时无法判断真伪。重试不会重复计数。',
      limited: '您所在的网络查询了过多无效的防伪码，请一分钟后再试。',
    },
    code: '防伪码',
    batch: '批次',
    nursery: '生产苗圃',
    produced: '生产日期',
    firstChecked: '首次查询',
    timesChecked: '查询次数',
    checkAnother: '验证下一株',
    editCode: '修改防伪码',
    report: '向兰源反馈',
  },
};
