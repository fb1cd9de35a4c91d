import type { personForm as english } from '../en/personForm';
import type { Translation } from '../translation';

export const personForm: Translation<typeof english> = {
  addTitle: '添加人物',
  editTitle: '编辑人物',
  name: '姓名',
  altName: '别名',
  altNamePlaceholder: '昵称或其他语言的名字',
  pinyin: '拼音',
  pinyinPlaceholder: '中文姓名会自动填写',
  note: '备注',
  notePlaceholder: '什么能帮你记住对方？',
  showNote: '练习时显示备注',
  saved: '已保存 {{name}}',
  duplicateMessage: '已有同名的人。保存后会再添加一位。',
  duplicateEditMessage: '还有另一位同名的人。',
};
