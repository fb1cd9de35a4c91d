export * from './boxes';
export * from './calendar';
export * from './cardState';
export * from './planSession';
export * from './scope';
export * from './session';
