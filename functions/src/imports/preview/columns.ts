import { CLIENT_TEMPLATE, STAFF_TEMPLATE, VISIT_TEMPLATE } from '@/src/domain/imports/templates';

import { defineColumns } from '../spreadsheet/header';

/** Returns "Client name" and "Client" for the subject "Client". */
function getNameAliases(subjects: string[]): string[] {
  return [...subjects.map((subject) => `${subject} name`), ...subjects];
}

function getPhoneAliases(subjects: string[]): string[] {
  return subjects.flatMap((subject) =>
    ['phone', 'mobile', 'number'].map((noun) => `${subject} ${noun}`),
  );
}

const CLIENT_ALIASES = getNameAliases(['Client', 'Service user', 'Customer', 'Patient']);
const CARER_ALIASES = getNameAliases(['Carer', 'Care worker', 'Staff', 'Staff member', 'Employee']);
const FIRST_NAME_ALIASES = ['First name', 'First names', 'Forename', 'Forenames', 'Given name'];
const PHONE_ALIASES = ['Home phone', 'Landline', 'Contact number', 'Contact phone'];
const NEXT_OF_KIN_SUBJECTS = ['Next of kin', 'NOK', 'Emergency contact'];
const GP_SUBJECTS = ['GP', 'Doctor', 'GP surgery', 'Surgery'];

const SURNAME_COLUMN = { heading: 'Surname', aliases: ['Last name', 'Family name'] };
const MOBILE_COLUMN = { heading: 'Mobile', aliases: ['Mobile phone', 'Mob'] };

export const STAFF_COLUMNS = defineColumns({
  name: { ...STAFF_TEMPLATE.name, aliases: ['Name', ...CARER_ALIASES, ...FIRST_NAME_ALIASES] },
  surname: SURNAME_COLUMN,
  email: {
    ...STAFF_TEMPLATE.email,
    aliases: ['E-mail address', 'Work e-mail', 'Google account', 'Gmail', 'Mail'],
  },
  phone: { ...STAFF_TEMPLATE.phone, aliases: PHONE_ALIASES },
  mobile: MOBILE_COLUMN,
  role: { ...STAFF_TEMPLATE.role, aliases: ['Job role', 'Job title', 'Position'] },
  travelMode: {
    ...STAFF_TEMPLATE.travelMode,
    aliases: ['Travel mode', 'Travel', 'Transport', 'Mode of transport'],
  },
});

export const CLIENT_COLUMNS = defineColumns({
  name: { ...CLIENT_TEMPLATE.name, aliases: ['Name', ...CLIENT_ALIASES, ...FIRST_NAME_ALIASES] },
  surname: SURNAME_COLUMN,
  address: {
    ...CLIENT_TEMPLATE.address,
    aliases: [
      'Home address',
      'Full address',
      'Client address',
      'Address line 1',
      'Address 1',
      'Street address',
      'Street',
    ],
  },
  addressLine2: { heading: 'Address line 2', aliases: ['Address 2'] },
  addressLine3: { heading: 'Address line 3', aliases: ['Address 3'] },
  town: { heading: 'Town', aliases: ['City', 'Town/City', 'Town or city', 'Post town'] },
  county: { heading: 'County', aliases: [] },
  postcode: { ...CLIENT_TEMPLATE.postcode, aliases: ['Postal code'] },
  phone: { ...CLIENT_TEMPLATE.phone, aliases: PHONE_ALIASES },
  mobile: MOBILE_COLUMN,
  preferredName: { ...CLIENT_TEMPLATE.preferredName, aliases: ['Preferred name', 'Known as'] },
  dateOfBirth: { ...CLIENT_TEMPLATE.dateOfBirth, aliases: ['DOB', 'Birth date', 'Born'] },
  allergies: { ...CLIENT_TEMPLATE.allergies, aliases: ['Allergy', 'Known allergies'] },
  hasFallsRisk: { ...CLIENT_TEMPLATE.hasFallsRisk, aliases: ['Fall risk', 'Risk of falls'] },
  hasDnacpr: { ...CLIENT_TEMPLATE.hasDnacpr, aliases: ['DNAR', 'DNR', 'DNACPR in place'] },
  otherWarnings: { ...CLIENT_TEMPLATE.otherWarnings, aliases: ['Warnings', 'Risks', 'Alerts'] },
  accessNotes: { ...CLIENT_TEMPLATE.accessNotes, aliases: ['Access', 'Access details'] },
  keySafeCode: {
    ...CLIENT_TEMPLATE.keySafeCode,
    aliases: ['Key-safe number', 'Key code', 'Key safe'],
  },
  nextOfKinName: {
    ...CLIENT_TEMPLATE.nextOfKinName,
    aliases: getNameAliases(NEXT_OF_KIN_SUBJECTS),
  },
  nextOfKinPhone: {
    ...CLIENT_TEMPLATE.nextOfKinPhone,
    aliases: getPhoneAliases(NEXT_OF_KIN_SUBJECTS),
  },
  gpName: { ...CLIENT_TEMPLATE.gpName, aliases: getNameAliases(GP_SUBJECTS) },
  gpPhone: { ...CLIENT_TEMPLATE.gpPhone, aliases: getPhoneAliases(GP_SUBJECTS) },
});

export const VISIT_COLUMNS = defineColumns({
  client: { ...VISIT_TEMPLATE.client, aliases: [...CLIENT_ALIASES, 'Full name', 'Name'] },
  clientAddress: {
    ...VISIT_TEMPLATE.clientAddress,
    aliases: ['Client postcode', 'Postcode', 'Address'],
  },
  weekdays: {
    ...VISIT_TEMPLATE.weekdays,
    aliases: [
      'Day',
      'Weekdays',
      'Weekday',
      'Visit days',
      'Day of week',
      'Days of week',
      'Days of the week',
    ],
  },
  startTime: {
    ...VISIT_TEMPLATE.startTime,
    aliases: ['Start', 'Starts', 'Time from', 'Time', 'From'],
  },
  endTime: {
    ...VISIT_TEMPLATE.endTime,
    aliases: ['Finish time', 'End', 'Ends', 'Finish', 'Time to', 'To'],
    alternativeKey: 'duration',
  },
  duration: { heading: 'Duration', aliases: ['Length', 'Visit length', 'Minutes', 'Mins'] },
  carer: {
    ...VISIT_TEMPLATE.carer,
    aliases: [...CARER_ALIASES, 'Carer e-mail', 'Carer 1', 'First carer', 'Assigned to'],
  },
  secondCarer: { ...VISIT_TEMPLATE.secondCarer, aliases: ['Carer 2', '2nd carer'] },
  tasks: { ...VISIT_TEMPLATE.tasks, aliases: ['Task', 'Care tasks', 'Duties', 'Activities'] },
  intervalWeeks: {
    ...VISIT_TEMPLATE.intervalWeeks,
    aliases: ['Repeat', 'Frequency', 'Recurrence'],
  },
  startDate: {
    ...VISIT_TEMPLATE.startDate,
    aliases: ['Start date', 'Date from', 'From date', 'First visit'],
  },
  endDate: {
    ...VISIT_TEMPLATE.endDate,
    aliases: ['End date', 'Date to', 'To date', 'Last visit', 'Until'],
  },
});
