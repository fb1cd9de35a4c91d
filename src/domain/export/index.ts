export * from './buildExportText';
