export { enforceRetention } from './enforceRetention';
export { eraseClient } from './erasure/eraseClient';
export { readDataExportPage, startDataExport } from './export/exportCallables';
