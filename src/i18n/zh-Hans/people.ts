import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  emptyTitle: '还没有人物',
  emptyMessage: '从一张合影或名单开始。一切都只留在这部手机上。',
  swapCards: '交换名片',
  add: {
    title: '添加人物',
    photos: '从照片添加',
    photosHint: '从合影中挑选面孔',
    screenshot: '从名单截图添加',
    screenshotHint: '你有权使用的花名册或参会名单',
    contacts: '从通讯录添加',
    contactsHint: '由你选择导入谁',
    scan: '扫描二维码名片',
    scanHint: '当面交换名片',
    manual: '手动添加',
    manualHint: '只填姓名就可以',
  },
  views: {
    all: '全部',
    events: '活动',
    box: '按盒',
  },
};
