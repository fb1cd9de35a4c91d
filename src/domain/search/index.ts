export {
  getNamePinyin,
  loadPinyinLibrary,
  loadScriptConverter,
} from './chinese';
export * from './query';
export * from './searchKey';
export * from './words';
