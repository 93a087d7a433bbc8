import { DEPLOYED_TABLE_DIRECTORY, countOutcodes } from './postcodes/tableDirectory';

const outcodeCount = countOutcodes(DEPLOYED_TABLE_DIRECTORY);

if (outcodeCount === 0) {
  console.error(
    `There is no postcode table in ${DEPLOYED_TABLE_DIRECTORY}, so addresses would resolve only to towns.\n` +
      'Run `npm run postcodes:import -- <path>` before deploying.',
  );
  process.exitCode = 1;
} else {
  console.log(`The postcode table covers ${outcodeCount} outward codes.`);
}
