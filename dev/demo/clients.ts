import type { Client, ClientContact } from '@/src/domain/clients/client';

const SURGERY: ClientContact = { kind: 'gp', name: 'Park Edge Surgery', phone: '0113 496 0200' };

// Every person and street address is made up.
export const DEMO_CLIENTS = {
  margaret: {
    name: 'Margaret Ellis',
    address: '14 Alder Grove, Leeds LS8 2PQ',
    lat: 53.8268,
    lng: -1.5031,
    preferredName: 'Peggy',
    dateOfBirth: '1939-04-17',
    phone: '0113 496 0114',
    warnings: [
      { kind: 'allergy', detail: 'Penicillin' },
      { kind: 'falls_risk', detail: null },
    ],
    contacts: [
      { kind: 'next_of_kin', name: 'Susan Ellis (daughter)', phone: '07700 900214' },
      SURGERY,
    ],
    accessNotes: 'Side door, behind the water butt',
    keySafeCode: '4821',
  },
  harold: {
    name: 'Harold Okafor',
    address: '3 Larch Close, Roundhay, Leeds LS8 1AP',
    lat: 53.8402,
    lng: -1.5112,
    dateOfBirth: '1942-11-02',
    phone: '0113 496 0131',
    warnings: [{ kind: 'other', detail: 'Type 2 diabetes' }],
    contacts: [{ kind: 'next_of_kin', name: 'Ada Okafor (wife)', phone: '07700 900231' }, SURGERY],
    accessNotes: 'Ring twice and wait. His wife will let you in.',
  },
  joan: {
    name: 'Joan Whitfield',
    address: '58 Heather Rise, Moortown, Leeds LS17 6LE',
    lat: 53.8441,
    lng: -1.5337,
    dateOfBirth: '1935-07-29',
    warnings: [{ kind: 'dnacpr', detail: null }],
    contacts: [{ kind: 'next_of_kin', name: 'Mark Whitfield (son)', phone: '07700 900258' }],
    accessNotes: 'Left of the front door',
    keySafeCode: '7310',
  },
  peter: {
    name: 'Peter Nowak',
    address: '22 Birch Lane, Chapel Allerton, Leeds LS7 4NY',
    lat: 53.8291,
    lng: -1.5379,
    dateOfBirth: '1947-02-11',
    phone: '0113 496 0122',
    contacts: [SURGERY],
  },
  edith: {
    name: 'Edith Barnes',
    address: '9 Weaver Court, Meanwood, Leeds LS6 4AW',
    lat: 53.8283,
    lng: -1.5672,
    preferredName: 'Edie',
    dateOfBirth: '1933-09-05',
    warnings: [{ kind: 'falls_risk', detail: null }],
    keySafeCode: '1966',
  },
  alan: {
    name: 'Alan Firth',
    address: '71 Quarry View, Headingley, Leeds LS6 2UE',
    lat: 53.8212,
    lng: -1.5774,
    dateOfBirth: '1944-05-23',
  },
  rita: {
    name: 'Rita Costa',
    address: '5 Mulberry Walk, Harehills, Leeds LS8 5AJ',
    lat: 53.8139,
    lng: -1.5158,
    dateOfBirth: '1950-12-14',
    warnings: [{ kind: 'allergy', detail: 'Latex' }],
  },
  ivy: {
    name: 'Ivy Lawson',
    address: '40 Foundry Gardens, Seacroft, Leeds LS14 6JD',
    lat: 53.8223,
    lng: -1.4601,
    dateOfBirth: '1938-03-08',
  },
  dennis: {
    name: 'Dennis Clarke',
    address: '17 Orchard Row, Cross Gates, Leeds LS15 8ET',
    lat: 53.8072,
    lng: -1.4535,
    dateOfBirth: '1941-08-19',
  },
  farida: {
    name: 'Farida Begum',
    address: '86 Linden Avenue, Alwoodley, Leeds LS17 7BE',
    lat: 53.8563,
    lng: -1.5541,
    dateOfBirth: '1946-01-30',
  },
} satisfies Record<string, Partial<Client>>;

export type DemoClientKey = keyof typeof DEMO_CLIENTS;
