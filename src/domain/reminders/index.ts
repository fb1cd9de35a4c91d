export * from './plan';
export * from './reminderTime';
export * from './schedule';
