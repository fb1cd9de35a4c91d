export * from './query';
export * from './searchKey';
