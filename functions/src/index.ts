// Imported first: a function reads the global options when it is defined.
import './shared/initialise';

export * from './accounts';
export * from './alerts';
export * from './availability';
export * from './care-documents';
export * from './clients';
export * from './geocoding';
export * from './imports';
export * from './messages';
export * from './organisation';
export * from './pay';
export * from './privacy';
export * from './rota';
export * from './scheduled';
export * from './staff';
export * from './sync';
export * from './visit-records';
export * from './visits';
