import type { events as english } from '../en/events';
import type { Translation } from '../translation';

export const events: Translation<typeof english> = {
  create: '建立活動',
  join: '加入活動',
  createShort: '建立',
  joinShort: '加入',
  editTitle: '編輯活動',
  active: '進行中',
  emptyTitle: '還沒有活動',
  emptyMessage: '在活動中掃到的名片會歸在一起。',
  name: '活動名稱',
  namePlaceholder: '例如：春季員工旅遊',
  date: '日期',
  activeHint: '從活動前一天到後一天，掃到的名片都會存入這個活動。',
  saved: '已儲存{{name}}',
  joined: '已加入{{name}}',
  code: {
    title: '活動代碼',
    qrLabel: '{{name}}的 QR 碼',
    hint: '其他人掃描或輸入代碼即可加入。其中不含任何人物。',
  },
  typed: {
    tab: '輸入代碼',
    instead: '改為輸入代碼',
    codeHint: 'QR 碼下方的 8 個字元',
    defaultName: '活動 {{code}}',
    hint: '輸入的代碼不含名稱和日期。之後掃描活動 QR 碼即可補上。',
    wrongLength: '代碼由 8 個英文字母和數字組成',
    ambiguousCharacter: '代碼不含 0、O、1 和 I',
  },
  scanned: {
    title: '要加入這個活動嗎？',
    hint: '將相機對準活動 QR 碼',
    alreadyJoined: '你已加入這個活動：{{name}}。',
    fillsIn: '這會更新你用代碼加入的「{{name}}」的名稱和日期。',
  },
  detail: {
    addPerson: '新增人物',
    emptyTitle: '這裡還沒有人',
    emptyMessage: '認識新朋友時交換名片，或手動新增。',
    provisional: '以代碼加入。掃描活動 QR 碼即可補上名稱和日期。',
  },
  delete: {
    label: '刪除活動',
    title: '要刪除這個活動嗎？',
    message: '在這裡認識的人和練習進度都會保留。',
    done: '已刪除{{name}}',
  },
};
