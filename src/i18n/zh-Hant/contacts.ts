import type { contacts as english } from '../en/contacts';
import type { Translation } from '../translation';

export const contacts: Translation<typeof english> = {
  title: '從聯絡人匯入',
  continue: '繼續',
  explanation: {
    title: '加入你已經認識的人',
    message: '手機會詢問是否允許 Namewell 讀取聯絡人。',
    choiceTitle: '由你來選',
    choiceMessage: '只加入你選取的人。',
    fieldsTitle: '只有姓名和照片',
    fieldsMessage: '不保存電話或地址。',
    readOnlyTitle: '不會更動聯絡人',
    readOnlyMessage: '聯絡人保持原樣，也不會離開這支手機。',
  },
  deniedTitle: '聯絡人權限已關閉',
  deniedMessage: '沒有讀取任何內容。若要從聯絡人選人，請在設定中允許取用。',
  failedTitle: '無法讀取聯絡人',
  failedMessage: '沒有變更任何內容，請稍後再試。',
  emptyTitle: '沒有可顯示的聯絡人',
  emptyMessage: '這支手機裡沒有任何聯絡人。',
  addManually: '手動新增',
  limited:
    'Namewell 只能看到你分享的聯絡人。若要分享更多，請開啟設定並點一下「聯絡人」。',
  nameless_other:
    '有 {{count}} 位聯絡人沒有姓名，在「聯絡人」中補上後即可匯入。',
  search: '搜尋聯絡人',
  searchPlaceholder: '姓名或拼音',
  noMatchTitle: '沒有相符的聯絡人',
  noMatchMessage: '請檢查拼字，或只輸入姓名的一部分。',
  shownCount_other: '{{count}} 位聯絡人',
  selectedCount: '已選 {{count}} 人（最多 {{maxCount}} 人）',
  limitReached: '已選 {{maxCount}} 人，達到單次上限',
  selectAll: '全選',
  clear: '清除',
  alreadyAdded: '已加入',
  namesake: '與已儲存的人物同名',
  nameTooLong: '姓名超過 {{maxLength}} 個字',
  import_other: '匯入 {{count}} 人',
  importing: '匯入中',
  progress: '{{processedCount}} / {{totalCount}}',
  added_other: '已加入 {{count}} 人',
  ready: '已儲存到「人物」，可以開始練習了。',
  noneAdded: '沒有變更任何內容。',
  skipped_other: '有 {{count}} 位聯絡人因資料有異動而略過。',
  unreadablePhotos_other:
    '有 {{count}} 張照片無法讀取。姓名已匯入，照片可以之後再新增。',
};
