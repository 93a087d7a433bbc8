import { importPostcodes } from './postcodes/importPostcodes';
import { DEPLOYED_TABLE_DIRECTORY } from './postcodes/tableDirectory';
import { reportFailure } from './reportFailure';

const USAGE = `Usage: npm run postcodes:import -- <path>
<path> is the ONS Postcode Directory CSV, or a directory of postcode,lat,lng .csv or .csv.gz files.`;

async function runImport(): Promise<void> {
  const [sourcePath, ...extraArguments] = process.argv.slice(2);
  if (sourcePath === undefined || extraArguments.length > 0) throw new Error(USAGE);

  const rowCounts = await importPostcodes(sourcePath, DEPLOYED_TABLE_DIRECTORY);
  console.log(`Imported ${rowCounts.located} rows into ${DEPLOYED_TABLE_DIRECTORY}.`);
  console.log(
    `Skipped ${rowCounts.terminated} terminated postcodes and ${rowCounts.unlocated} without coordinates.`,
  );
}

runImport().catch(reportFailure);
