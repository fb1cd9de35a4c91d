export * from './searchKey';
