import type { personForm as english } from '../en/personForm';
import type { Translation } from '../translation';

export const personForm: Translation<typeof english> = {
  addTitle: '新增人物',
  editTitle: '編輯人物',
  name: '姓名',
  altName: '別名',
  altNamePlaceholder: '綽號或其他語言的名字',
  pinyin: '拼音',
  pinyinPlaceholder: '中文姓名會自動填入',
  note: '備註',
  notePlaceholder: '什麼能幫你記住對方？',
  showNote: '練習時顯示備註',
  saved: '已儲存 {{name}}',
  duplicateMessage: '已經有同名的人。儲存後會再新增一位。',
  duplicateEditMessage: '還有另一位同名的人。',
};
