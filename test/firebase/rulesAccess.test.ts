import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { TABLE_NAMES } from '../../src/schemas/tables';
import { installRulesEnvironment, toDocument } from '../support/rulesEnvironment';
import { buildDeletion, buildTriggerTag, SAMPLE_RECORD_BY_TABLE } from '../support/sampleRecords';

const getEnvironment = installRulesEnvironment();

function createOwner() {
  const uid = randomUUID();
  return { uid, firestore: getEnvironment().authenticatedContext(uid).firestore() };
}

const OTHER_CLIENTS = [
  { name: 'another user', connect: () => createOwner().firestore },
  {
    name: 'a signed-out client',
    connect: () => getEnvironment().unauthenticatedContext().firestore(),
  },
];

function markAccountDeleted(uid: string) {
  return getEnvironment().withSecurityRulesDisabled((context) =>
    context.firestore().doc(`deletedAccounts/${uid}`).set({ expiresAt: new Date() }),
  );
}

describe.each(TABLE_NAMES)('%s', (table) => {
  const record = { ...SAMPLE_RECORD_BY_TABLE[table], updatedAt: 10 };
  const document = toDocument(record);

  function createReference() {
    const { uid, firestore } = createOwner();
    const writeLaterDeletion = () =>
      firestore
        .doc(`users/${uid}/deletions/${record.id}`)
        .set(toDocument({ ...buildDeletion(buildTriggerTag(), 11), id: record.id }));
    return {
      uid,
      reference: firestore.doc(`users/${uid}/${table}/${record.id}`),
      writeLaterDeletion,
    };
  }

  test('the owner can create, update, get and list', async () => {
    const { reference } = createReference();

    await assertSucceeds(reference.set(document));
    await assertSucceeds(reference.set({ ...document, updatedAt: 11 }));
    await assertSucceeds(reference.get());
    await assertSucceeds(reference.parent.get());
  });

  test.each(OTHER_CLIENTS)('$name can neither read nor write', async ({ connect }) => {
    const { reference, writeLaterDeletion } = createReference();
    const otherReference = connect().doc(reference.path);

    await assertFails(otherReference.set(document));
    await reference.set(document);
    await assertFails(otherReference.set(document));
    await assertFails(otherReference.get());
    await assertFails(otherReference.parent.get());
    await assertFails(otherReference.firestore.collectionGroup(table).get());
    await writeLaterDeletion();
    await assertFails(otherReference.delete());
  });

  test('a stale updatedAt is denied', async () => {
    const { reference } = createReference();
    await reference.set(document);

    await assertFails(reference.set({ ...document, updatedAt: 9 }));
  });

  test.each([
    ['an added role', { role: 'admin' }],
    ['an added plan', { plan: 'premium' }],
    ['a syncedAt set by the client', { syncedAt: new Date(0) }],
    ['an id that differs from the path', { id: randomUUID() }],
  ])('%s is denied on create and on update', async (_, fields) => {
    const { reference } = createReference();

    await assertFails(reference.set({ ...document, ...fields }));
    await reference.set(document);
    await assertFails(reference.update({ ...document, ...fields }));
  });

  test('only a check-in or tag with a later deletion can be deleted', async () => {
    const { reference, writeLaterDeletion } = createReference();
    await reference.set(document);
    await assertFails(reference.delete());

    await writeLaterDeletion();

    const isDeletable = table === 'severityEntries' || table === 'triggerTags';
    await (isDeletable ? assertSucceeds : assertFails)(reference.delete());
  });

  test('the valid token of a deleted account can neither create nor read', async () => {
    const { reference, uid } = createReference();

    await markAccountDeleted(uid);

    await assertFails(reference.set(document));
    await assertFails(reference.get());
  });
});

describe('the clock document', () => {
  test('takes only the server time from its owner', async () => {
    const { uid, firestore } = createOwner();
    const reference = firestore.doc(`users/${uid}/sync/clock`);

    await assertSucceeds(reference.set(toDocument({})));
    await assertSucceeds(reference.get());
    await assertFails(reference.set({ syncedAt: new Date(0) }));
    await assertFails(reference.set(toDocument({ role: 'admin' })));
  });

  test.each(OTHER_CLIENTS)('is denied to $name', async ({ connect }) => {
    const reference = connect().doc(`users/${randomUUID()}/sync/clock`);

    await assertFails(reference.set(toDocument({})));
    await assertFails(reference.get());
  });

  test('cannot be created again after the account is deleted', async () => {
    const { uid, firestore } = createOwner();
    await markAccountDeleted(uid);

    await assertFails(firestore.doc(`users/${uid}/sync/clock`).set(toDocument({})));
  });
});

test.each([
  'users/{uid}',
  'users/{uid}/subscriptions/current',
  'users/{uid}/sync/other',
  'users/{uid}/profiles/profile/roles/admin',
  'roles/{uid}',
  'deletedAccounts/{uid}',
])('%s is denied to the user', async (pathTemplate) => {
  const { uid, firestore } = createOwner();
  const reference = firestore.doc(pathTemplate.replace('{uid}', uid));

  await assertFails(reference.set(toDocument({})));
  await assertFails(reference.get());
  await assertFails(reference.delete());
});
