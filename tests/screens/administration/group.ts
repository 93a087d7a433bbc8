import { loadTestFiles } from '../../support/loadTestFiles';

loadTestFiles(__dirname);
