// Imported first: a function reads the global options when it is defined.
import './shared/initialise';

export * from './accounts';
export * from './geocoding';
export * from './scheduled';
export * from './sync';
export * from './visits';
