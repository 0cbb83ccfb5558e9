import type { addresses as english } from '../en/addresses';
import type { ChineseResource } from '../schema';

export const addresses: ChineseResource<typeof english> = {
  title: '收货地址',
  add: '新增地址',
  edit: '编辑地址',
  delete: '删除地址',
  choose: '选择收货地址',
  default: '默认',
  loadFailed: '地址加载失败',
  emptyTitle: '还没有收货地址',
  emptyMessage: '添加接收种苗的温室地址。',
  contact: '收货人',
  contactRequired: '请输入收货人。',
  phone: '手机号',
  region: '所在地区',
  detail: '详细地址',
  detailPlaceholder: '乡镇、道路、温室及门号',
  detailRequired: '请输入详细地址。',
  makeDefault: '设为默认地址',
  defaultHint: '下单时优先使用',
  saved: '地址已保存',
  deleted: '地址已删除',
  deleteTitle: '删除这个地址？',
  deleteMessage: '{{address}}\n已提交的申请不受影响。',
};
