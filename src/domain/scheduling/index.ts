export * from './boxes';
export * from './cardState';
export * from './scope';
