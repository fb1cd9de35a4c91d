export { getNamePinyin, preloadDictionaries } from './chinese';
export * from './query';
export * from './searchKey';
export * from './words';
