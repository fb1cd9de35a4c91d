import type { you as english } from '../en/you';
import type { Translation } from '../translation';

export const you: Translation<typeof english> = {
  sections: { general: '通用', reminder: '提醒', data: '数据与隐私' },
  language: '语言',
  appearance: '外观',
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  reminder: {
    toggle: '每日提醒',
    hint: '仅在有待复习内容时提醒',
    time: '时间',
    denied: '通知已在设置中关闭',
  },
  notification: {
    title: '来练习一会儿吧',
    body_other: '有 {{count}} 张卡片待复习。',
  },
  stats: '匿名统计',
  export: {
    title: '导出文本',
    hint: '不含照片，不能用于恢复应用。',
    empty: '没有可导出的内容',
    failed: '无法导出，请重试',
  },
  exportFile: {
    title: 'Namewell 导出，{{date}}',
    notice: '此文件仅供阅读，不含照片，也不能用于恢复应用。',
    people: '人物（{{total}}）',
    packs: '卡包（{{total}}）',
    picture: '（图片）',
    labels: {
      name: '姓名：',
      altName: '别名：',
      pinyin: '拼音：',
      event: '活动：',
      tags: '标签：',
      note: '备注：',
      pack: '卡包：',
      prompt: '题目：',
      answer: '答案：',
    },
    listSeparator: '、',
  },
  privacy: {
    title: '关于隐私',
    heading: '你认识的人，只留在你这里',
    summary: '没有账号、广告和服务器。',
    sections: { storage: '在这部手机上', sharing: '哪些会离开手机' },
    facts: {
      stored: {
        title: '保存了什么',
        message:
          '人物、照片、备注、卡包、活动、你的名片和练习进度，都存放在应用的私有空间中。保存的照片不含位置信息。',
      },
      backup: {
        title: '只有这一份',
        message:
          '任何内容都不会进入云备份。如果手机丢失或删除应用，数据也会一并消失。换机时直接传输或许能把数据带到新手机。',
      },
      faces: {
        title: '只定位人脸，不识别身份',
        message:
          '人脸检测只找出人脸的位置以便裁剪，不识别任何人，也不保存生物特征模板。照片和截图都在本机处理。',
      },
      contacts: {
        title: '从不修改通讯录',
        message:
          '只有在你选择从通讯录添加并授权后才会读取，而且只复制你选中的人。',
      },
      shared: {
        title: '你主动分享的内容',
        message:
          '你的二维码名片只含你自己的姓名、备注和可选的照片，绝不包含已保存的人物。导出文件只含文字。提醒只显示数量，不显示姓名。',
      },
      diagnostics: {
        title: '诊断信息',
        message:
          '用于检测人脸、读取文字和二维码的 Google ML Kit 可能会向 Google 发送基本诊断信息，如设备型号、安装标识符和处理速度，其中不含照片、文字或识别结果。“匿名统计”开关不会停止发送这些信息。',
      },
      stats: {
        title: '匿名统计不会发送',
        message:
          '它只记录最近的操作，如“作答了一张卡片”，不含姓名或备注。记录只留在内存中，退出应用或关闭开关后即被丢弃。',
      },
    },
    version: 'Namewell {{version}}',
  },
  deleteAll: {
    title: '删除所有数据',
    confirmTitle: '删除所有数据？',
    confirmMessage:
      '所有人物、照片、卡包、活动，以及你的名片、进度和设置都会从这部手机上移除，且无法撤销。',
    confirm: '全部删除',
    done: '已删除所有数据',
    failed: '无法删除，请重试',
  },
};
