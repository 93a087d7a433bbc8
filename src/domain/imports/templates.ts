import type { ImportKind } from './importPreview';

export interface TemplateColumn {
  heading: string;
  isRequired?: boolean;
  /** Tells the user what to enter. */
  hint: string;
}

export const STAFF_TEMPLATE = {
  name: { heading: 'Full name', isRequired: true, hint: 'Or First name and Surname columns' },
  email: { heading: 'E-mail', isRequired: true, hint: 'The Google account they sign in with' },
  phone: { heading: 'Phone', hint: 'Such as 07700 900123' },
  role: { heading: 'Role', hint: 'Carer or Manager. Blank means Carer' },
  travelMode: { heading: 'Travels by', hint: 'Car, Bicycle or Walking. Blank means Car' },
} satisfies Record<string, TemplateColumn>;

export const CLIENT_TEMPLATE = {
  name: { heading: 'Full name', isRequired: true, hint: 'Or First name and Surname columns' },
  address: { heading: 'Address', isRequired: true, hint: 'With the town, in one or more columns' },
  postcode: { heading: 'Postcode', hint: 'Places the map pin. It can be in the address' },
  phone: { heading: 'Phone', hint: 'Such as 0113 496 0123' },
  preferredName: { heading: 'Likes to be called', hint: 'Such as Peggy' },
  dateOfBirth: { heading: 'Date of birth', hint: 'Day first, such as 25/03/1939' },
  allergies: { heading: 'Allergies', hint: 'Such as Penicillin; Latex' },
  hasFallsRisk: { heading: 'Falls risk', hint: 'Yes or No' },
  hasDnacpr: { heading: 'DNACPR', hint: 'Yes or No' },
  otherWarnings: { heading: 'Other warnings', hint: 'Such as Dog in the house; Diabetic' },
  accessNotes: { heading: 'Access notes', hint: 'How to get in, and where to park' },
  keySafeCode: { heading: 'Key-safe code', hint: 'Format it as text to keep a leading zero' },
  nextOfKinName: { heading: 'Next of kin', hint: 'Their name' },
  nextOfKinPhone: { heading: 'Next of kin phone', hint: 'Needed to list them as a contact' },
  gpName: { heading: 'GP', hint: 'The doctor or the surgery' },
  gpPhone: { heading: 'GP phone', hint: 'Needed to list them as a contact' },
} satisfies Record<string, TemplateColumn>;

export const VISIT_TEMPLATE = {
  client: { heading: 'Client', isRequired: true, hint: 'Their full name, as in Homeround' },
  weekdays: { heading: 'Days', isRequired: true, hint: 'Such as Daily, Mon-Fri or Tue, Thu' },
  startTime: { heading: 'Start time', isRequired: true, hint: 'Such as 09:00 or 9am' },
  endTime: { heading: 'End time', isRequired: true, hint: 'Or a Duration column, in minutes' },
  carer: { heading: 'Carer', hint: 'Full name or e-mail. Blank means unassigned' },
  secondCarer: { heading: 'Second carer', hint: 'For a visit that needs two' },
  tasks: { heading: 'Tasks', hint: 'Such as Wash and dress; Make breakfast' },
  intervalWeeks: { heading: 'Repeats', hint: 'Weekly or Fortnightly. Blank means Weekly' },
  startDate: { heading: 'First day', hint: 'Day, month and year. Blank means today' },
  endDate: { heading: 'Last day', hint: 'Blank means no end' },
  clientAddress: { heading: 'Client address', hint: 'Or postcode, if two clients share a name' },
} satisfies Record<string, TemplateColumn>;

export const TEMPLATE_COLUMNS: Record<ImportKind, TemplateColumn[]> = {
  staff: Object.values(STAFF_TEMPLATE),
  clients: Object.values(CLIENT_TEMPLATE),
  visits: Object.values(VISIT_TEMPLATE),
};

/** The template has no example row, which could be imported by mistake. No heading needs quoting. */
export function formatTemplateCsv(kind: ImportKind): string {
  return `${TEMPLATE_COLUMNS[kind].map((column) => column.heading).join(',')}\r\n`;
}
