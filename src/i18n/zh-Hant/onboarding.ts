import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  welcomeTitle: '記住你遇見的每個人',
  welcomeMessage: '幾秒鐘就能加入面孔和名字，每天練習兩分鐘。',
  language: '語言',
  continue: '繼續',
  start: '開始使用',
  storageTitle: '一切都只留在這支手機上',
  offlineTitle: '不需帳號，沒有廣告',
  offlineMessage: '所有功能都能離線使用。',
  facesTitle: '照片在手機上處理',
  facesMessage: '只找出臉的位置以便裁切，絕不辨識身分。',
  backupTitle: '不會進入雲端備份',
  backupMessage: '如果手機遺失或刪除 App，人物和照片也會一併消失。',
};
