import { chunk, compact, countBy, difference, uniq } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';

import { CLIENTS } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import type { ExportRow } from '@/src/domain/pay/exportRows';
import { ERASED_CLIENT_NAME, type ExportNames, type NamedPerson } from '@/src/domain/pay/payExport';
import { STAFF } from '@/src/domain/staff/staff';
import { sortByName } from '@/src/domain/text/search';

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

async function addPeople<Person extends { sortName: string }>(
  knownPeople: readonly NamedPerson[],
  ids: readonly string[],
  { collection, getName, getQualifier, missingName }: NameSource<Person>,
): Promise<NamedPerson[]> {
  const newIds = difference(
    uniq(ids),
    knownPeople.map((person) => person.id),
  );
  if (newIds.length === 0) return [...knownPeople];

  const snapshots = await collection.firestore.getAll(...newIds.map((id) => collection.doc(id)));
  // `getAll` applies each reference's converter, although its type does not say so.
  const people = snapshots.map((snapshot) => snapshot.data() as Person | undefined);
  const countsBySortName = await countBySortName(collection, compact(people));

  const newPeople = newIds.map((id, index) => {
    const person = people[index];
    if (!person) return { id, name: missingName };
    const hasNamesake = (countsBySortName[person.sortName] ?? 0) > 1;
    return {
      id,
      name: hasNamesake ? `${getName(person)} (${getQualifier(person)})` : getName(person),
    };
  });
  return sortByName([...knownPeople, ...newPeople], (person) => person.name);
}

/** Counts the documents of `collection` that have the `sortName` of each of `people`. */
async function countBySortName<Person extends { sortName: string }>(
  collection: CollectionReference<Person>,
  people: readonly Person[],
): Promise<Record<string, number>> {
  const sortNames = uniq(people.map((person) => person.sortName));
  const snapshots = await Promise.all(
    chunk(sortNames, MAX_IN_FILTER_SIZE).map((filterValues) =>
      collection.where('sortName', 'in', filterValues).get(),
    ),
  );
  return countBy(snapshots.flatMap(getEntities), (person): string => person.sortName);
}
