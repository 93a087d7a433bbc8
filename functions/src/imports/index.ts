export { previewImport } from './previewImport';
export { saveImportChunk } from './saveImportChunk';
