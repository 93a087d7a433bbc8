import { parseArgs } from 'node:util';

import { kebabCase } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import {
  createOrganisation,
  newOrganisationSchema,
} from '@/functions/src/accounts/createOrganisation';

import { reportFailure } from './reportFailure';

const USAGE = `Usage: npm run org:create -- --name <name> --manager-email <address> --manager-name <name>
  --on-call-phone <number> [--time-zone Europe/London] [--project <Firebase project id>]
Without --project, the organisation is created in the running emulators.`;

async function connectToFirestore(projectId: string | undefined): Promise<Firestore> {
  if (projectId) return getFirestore(initializeApp({ projectId }));

  // Imported on demand, so that --project works without dev/.
  const { connectToRunningEmulator } = await import('@/dev/fixtures/runningEmulator');
  return connectToRunningEmulator();
}

async function createOrganisationFromArguments(): Promise<void> {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      'time-zone': { type: 'string', default: 'Europe/London' },
      'manager-email': { type: 'string', default: '' },
      'manager-name': { type: 'string', default: '' },
      'on-call-phone': { type: 'string', default: '' },
      project: { type: 'string' },
    },
  });
  const input = newOrganisationSchema.safeParse({
    name: values.name,
    timeZone: values['time-zone'],
    managerEmail: values['manager-email'],
    managerName: values['manager-name'],
    onCallPhone: values['on-call-phone'],
  });
  if (!input.success) {
    const problems = input.error.issues.map(
      ({ path, message }) => `--${kebabCase(path.join())}: ${message}`,
    );
    throw new Error([...problems, '', USAGE].join('\n'));
  }

  const firestore = await connectToFirestore(values.project);
  const { organisation, staff } = await createOrganisation(firestore, input.data, new Date());
  console.log(
    `Created ${organisation.name} (${organisation.id}) in ${values.project ?? 'the emulators'}.`,
  );
  console.log(`${staff.displayName} can now sign in with ${staff.email}.`);
}

createOrganisationFromArguments().catch(reportFailure);
