import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  emptyTitle: '還沒有人物',
  emptyMessage: '從一張合照或名單開始。一切都只留在這支手機上。',
  swapCards: '交換名片',
  add: {
    title: '新增人物',
    photos: '從照片新增',
    photosHint: '從合照中挑選臉孔',
    screenshot: '從名單截圖新增',
    screenshotHint: '你有權使用的名冊或與會名單',
    contacts: '從聯絡人新增',
    contactsHint: '由你選擇要匯入誰',
    scan: '掃描 QR 名片',
    scanHint: '當面交換名片',
    manual: '手動新增',
    manualHint: '只填姓名就可以',
  },
  views: {
    all: '全部',
    events: '活動',
    box: '依盒',
  },
};
