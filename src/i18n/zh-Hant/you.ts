import type { you as english } from '../en/you';
import type { Translation } from '../translation';

export const you: Translation<typeof english> = {
  sections: { general: '一般', reminder: '提醒', data: '資料與隱私' },
  language: '語言',
  appearance: '外觀',
  themes: { system: '跟隨系統', light: '淺色', dark: '深色' },
  reminder: {
    toggle: '每日提醒',
    hint: '僅在有待複習內容時提醒',
    time: '時間',
    denied: '通知已在設定中關閉',
  },
  notification: {
    title: '來練習一下吧',
    body_other: '有 {{count}} 張卡片待複習。',
  },
  stats: '匿名統計',
  export: {
    title: '匯出文字',
    hint: '不含照片，無法用來還原 App。',
    empty: '沒有可匯出的內容',
    failed: '無法匯出，請再試一次',
  },
  exportFile: {
    title: 'Namewell 匯出，{{date}}',
    notice: '這個檔案僅供閱讀，不含照片，也無法用來還原 App。',
    people: '人物（{{total}}）',
    packs: '卡包（{{total}}）',
    picture: '（圖片）',
    labels: {
      name: '姓名：',
      altName: '別名：',
      pinyin: '拼音：',
      event: '活動：',
      tags: '標籤：',
      note: '備註：',
      pack: '卡包：',
      prompt: '題目：',
      answer: '答案：',
    },
    listSeparator: '、',
  },
  privacy: {
    title: '關於隱私',
    heading: '你認識的人，只留在你這裡',
    summary: '沒有帳號、廣告和伺服器。',
    sections: { storage: '在這支手機上', sharing: '哪些會離開手機' },
    facts: {
      stored: {
        title: '儲存了什麼',
        message:
          '人物、照片、備註、卡包、活動、你的名片和練習進度，都存放在 App 的私有空間中。儲存的照片不含位置資訊。',
      },
      backup: {
        title: '只有這一份',
        message:
          '任何內容都不會進入雲端備份。如果手機遺失或刪除 App，資料也會一併消失。換機時直接轉移或許能把資料帶到新手機。',
      },
      faces: {
        title: '只找出臉，不辨識身分',
        message:
          '臉部偵測只找出臉的位置以便裁切，不辨識任何人，也不保留生物特徵範本。照片和截圖都在手機上處理。',
      },
      contacts: {
        title: '絕不修改聯絡人',
        message:
          '只有在你選擇從聯絡人新增並允許後才會讀取，而且只複製你選取的人。',
      },
      shared: {
        title: '你主動分享的內容',
        message:
          '你的 QR 名片只含你自己的姓名、備註和自選的照片，絕不包含已儲存的人物。匯出的檔案只含文字。提醒只顯示數量，不顯示姓名。',
      },
      diagnostics: {
        title: '診斷資訊',
        message:
          '用來偵測臉部、讀取文字和 QR 碼的 Google ML Kit 可能會向 Google 傳送基本診斷資訊，例如裝置型號、安裝識別碼和處理速度，其中不含照片、文字或辨識結果。「匿名統計」開關不會停止傳送這些資訊。',
      },
      stats: {
        title: '匿名統計不會傳送',
        message:
          '它只記錄最近的操作，例如「作答了一張卡片」，不含姓名或備註。紀錄只留在記憶體中，結束 App 或關閉開關後就會捨棄。',
      },
    },
    version: 'Namewell {{version}}',
  },
  deleteAll: {
    title: '刪除所有資料',
    confirmTitle: '要刪除所有資料嗎？',
    confirmMessage:
      '所有人物、照片、卡包、活動，以及你的名片、進度和設定都會從這支手機移除，且無法復原。',
    confirm: '全部刪除',
    done: '已刪除所有資料',
    failed: '無法刪除，請再試一次',
  },
};
