import type { events as english } from '../en/events';
import type { Translation } from '../translation';

export const events: Translation<typeof english> = {
  create: '创建活动',
  join: '加入活动',
  createShort: '创建',
  joinShort: '加入',
  editTitle: '编辑活动',
  active: '进行中',
  emptyTitle: '还没有活动',
  emptyMessage: '在活动中扫到的名片会归在一起。',
  name: '活动名称',
  namePlaceholder: '例如：春季团建',
  date: '日期',
  activeHint: '从活动前一天到后一天，扫到的名片都会存入这个活动。',
  saved: '已保存{{name}}',
  joined: '已加入{{name}}',
  code: {
    title: '活动码',
    qrLabel: '{{name}}的二维码',
    hint: '其他人扫码或输入活动码即可加入。码中不含任何人物。',
  },
  typed: {
    tab: '输入活动码',
    instead: '改为输入活动码',
    codeHint: '二维码下方的 8 个字符',
    defaultName: '活动 {{code}}',
    hint: '输入的活动码不含名称和日期。之后扫描活动二维码即可补全。',
    wrongLength: '活动码由 8 位字母和数字组成',
    ambiguousCharacter: '活动码不含 0、O、1 和 I',
  },
  scanned: {
    title: '加入这个活动？',
    hint: '将相机对准活动二维码',
    alreadyJoined: '你已加入这个活动：{{name}}。',
    fillsIn: '这会更新你用活动码加入的“{{name}}”的名称和日期。',
  },
  detail: {
    addPerson: '添加人物',
    emptyTitle: '这里还没有人',
    emptyMessage: '认识新朋友时交换名片，或手动添加。',
    provisional: '通过活动码加入。扫描活动二维码即可补全名称和日期。',
  },
  delete: {
    label: '删除活动',
    title: '删除这个活动？',
    message: '在这里认识的人和练习进度都会保留。',
    done: '已删除{{name}}',
  },
};
