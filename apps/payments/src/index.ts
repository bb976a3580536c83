export * from './backend';
export * from './transport';
