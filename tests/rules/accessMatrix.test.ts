import { beforeAll, describe, expect, it } from 'vitest';

import { ACCESS_TABLE, type Operation } from './support/accessTable';
import { BASE_DOCUMENTS } from './support/documents';
import { createRulesEnvironment, getOutcome, type Actor } from './support/environment';

const OPERATIONS: Operation[] = ['get', 'list', 'create', 'update', 'delete'];

/** The owner is last, because only her writes change the document that the others are tested on. */
const ACTORS: Actor[] = [
  'signedOut',
  'uninvited',
  'otherCarer',
  'manager',
  'otherOrgManager',
  'deactivatedManager',
  'deactivatedOwner',
  'revokedOwner',
  'owner',
];

const { actors, seedDocuments } = await createRulesEnvironment();

describe.each(ACCESS_TABLE.map((access) => [access.path, access] as const))(
  '%s',
  (path, access) => {
    const { documentId = 'document', buildFields = () => ({}), filters = [] } = access;
    const documentPath = `${path}/${documentId}`;

    function runOperation(operation: Operation, actor: Actor): Promise<unknown> {
      const document = actors[actor].doc(documentPath);
      switch (operation) {
        case 'get':
          return document.get();
        case 'list':
          return filters
            .reduce((query, filter) => query.where(...filter), document.parent.limit(10))
            .get();
        case 'create':
        case 'update':
          return document.set(buildFields(documentId));
        case 'delete':
          return document.delete();
      }
    }

    describe.each(OPERATIONS)('%s', (operation) => {
      beforeAll(() =>
        seedDocuments({
          ...BASE_DOCUMENTS,
          [documentPath]: operation === 'create' ? null : buildFields(documentId),
        }),
      );

      const cases = ACTORS.map((actor) => ({
        actor,
        expected: access[operation]?.includes(actor) ? 'allowed' : 'denied',
      }));

      it.each(cases)('is $expected for $actor', async ({ actor, expected }) => {
        expect(await getOutcome(runOperation(operation, actor))).toBe(expected);
      });
    });
  },
);
