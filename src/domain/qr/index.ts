export * from './cardChanges';
export * from './encodePayload';
export * from './format';
export * from './myCardFields';
export * from './parsePayload';
export * from './quietZone';
export * from './RepeatFilter';
