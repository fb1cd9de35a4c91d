import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  welcomeTitle: '记住你遇见的每个人',
  welcomeMessage: '几秒钟添加面孔和名字，每天练习两分钟。',
  language: '语言',
  continue: '继续',
  start: '开始使用',
  storageTitle: '一切都只留在这部手机上',
  offlineTitle: '无需账号，没有广告',
  offlineMessage: '所有功能均可离线使用。',
  facesTitle: '照片在本机处理',
  facesMessage: '只定位人脸以便裁剪，从不识别身份。',
  backupTitle: '不进入云备份',
  backupMessage: '如果手机丢失或删除应用，人物和照片也会一并消失。',
};
