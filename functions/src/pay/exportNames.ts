import { chunk, compact, countBy, difference, sortBy, uniq } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';

import { CLIENTS } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import type { ExportRow } from '@/src/domain/pay/exportRows';
import { ERASED_CLIENT_NAME, type ExportNames, type NamedPerson } from '@/src/domain/pay/payExport';
import { STAFF } from '@/src/domain/staff/staff';
import { normaliseText } from '@/src/domain/text/search';

import { MAX_IN_FILTER_SIZE, type OrgDatabase } from '../shared/database';
import { getEntities } from '../shared/snapshots';

interface NameSource<Person> {
  collection: CollectionReference<Person>;
  getName: (person: Person) => string;
  /** Distinguishes people with the same name, whom payroll and Xero would treat as one person. */
  getQualifier: (person: Person) => string;
  missingName: string;
}

/** Returns `names` with the carers and clients of `rows` added, in alphabetical order. */
export async function extendExportNames(
  database: OrgDatabase,
  names: ExportNames,
  rows: readonly ExportRow[],
): Promise<ExportNames> {
  const [staff, clients] = await Promise.all([
    addPeople(
      names.staff,
      rows.map((row) => row.staffId),
      {
        collection: database.getCollection(STAFF),
        getName: (member) => member.displayName,
        getQualifier: (member) => member.email,
        missingName: 'Former carer',
      },
    ),
    addPeople(names.clients, compact(rows.map((row) => row.clientId)), {
      collection: database.getCollection(CLIENTS),
      getName: (client) => client.name,
      getQualifier: (client) => splitAddress(client.address).street,
      missingName: ERASED_CLIENT_NAME,
    }),
  ]);
  return { staff, clients };
}

async function addPeople<Person extends { id: string; sortName: string }>(
  knownPeople: readonly NamedPerson[],
  ids: readonly string[],
  { collection, getName, getQualifier, missingName }: NameSource<Person>,
): Promise<NamedPerson[]> {
  const newIds = difference(
    uniq(ids),
    knownPeople.map((person) => person.id),
  );
  const people = await readMatching(collection, 'id', newIds);
  const namesakes = await readMatching(
    collection,
    'sortName',
    uniq(people.map((person) => person.sortName)),
  );
  const countsBySortName = countBy(namesakes, (person): string => person.sortName);

  const newPeople = newIds.map((id) => {
    const person = people.find((candidate) => candidate.id === id);
    if (!person) return { id, name: missingName };
    const hasNamesake = (countsBySortName[person.sortName] ?? 0) > 1;
    return {
      id,
      name: hasNamesake ? `${getName(person)} (${getQualifier(person)})` : getName(person),
    };
  });
  return sortBy([...knownPeople, ...newPeople], [(person) => normaliseText(person.name)]);
}

async function readMatching<Entity>(
  collection: CollectionReference<Entity>,
  field: string,
  values: string[],
): Promise<Entity[]> {
  const snapshots = await Promise.all(
    chunk(values, MAX_IN_FILTER_SIZE).map((filterValues) =>
      collection.where(field, 'in', filterValues).get(),
    ),
  );
  return snapshots.flatMap(getEntities);
}
