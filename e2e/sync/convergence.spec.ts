import { range } from 'es-toolkit';

import { NetworkError } from '@/src/api/errors';
import { readOutbox } from '@/src/db/__tests__/support/outbox';

import { expect, test } from './support/fixtures';
import { type LibraryState, readLocalLibrary, readServerLibrary } from './support/libraryState';
import { EditLog, makeRandomEdit, TRACKED_FIELDS } from './support/randomEdits';
import { SeededRandom } from './support/SeededRandom';
import { SyncClient, syncInOrder } from './support/SyncClient';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const STEP_COUNT = 250;

/** Interleaves offline edits, syncs, dropped messages and restarts, reproducibly. */
class Simulation {
  readonly log = new EditLog();
  /** The values that the server accepted for each `<video> <field>`, in order of arrival. */
  readonly arrivals = new Map<string, unknown[]>();
  private readonly syncingClients = new Set<SyncClient>();
  private hasFaults = true;

  constructor(
    private readonly clients: SyncClient[],
    private readonly random: SeededRandom,
  ) {
    for (const client of clients) {
      client.beforeRequest = () => this.injectFault();
      client.afterResponse = async (request, response, body) => {
        await this.recordArrival(request, response, body as Record<string, unknown>);
        await this.injectFault();
      };
    }
  }

  async runSteps() {
    for (let step = 0; step < STEP_COUNT; step += 1) await this.runStep();
    this.hasFaults = false;
    // Every client pushes in the first round, and pulls the others' changes in the second.
    await syncInOrder(...this.clients, ...this.clients);
  }

  private async runStep() {
    const { random, log } = this;
    const clientIndex = random.drawInteger(this.clients.length);
    const client = this.clients[clientIndex]!;
    if (this.syncingClients.has(client) || random.drawBoolean(78)) {
      return makeRandomEdit({ client, clientIndex, random, log });
    }
    if (random.drawBoolean(25)) client.restartApp();
    this.syncingClients.add(client);
    await client.sync.syncAccount().catch((error: unknown) => {
      if (!(error instanceof NetworkError)) throw error;
    });
    this.syncingClients.delete(client);
  }

  /** Runs other steps while a request is in flight, and sometimes drops the message. */
  private async injectFault() {
    if (!this.hasFaults) return;
    if (this.random.drawBoolean(20)) await this.runStep();
    if (this.random.drawBoolean(6)) throw new NetworkError('Message dropped');
  }

  private async recordArrival(request: Request, response: Response, body: Record<string, unknown>) {
    const isApplied = response.status === 201 || (request.method === 'PATCH' && response.ok);
    if (!isApplied || !request.url.includes('/clips/')) return;
    const { fingerprint } = await response.clone().json();
    for (const field of TRACKED_FIELDS.filter((name) => name in body)) {
      const key = `${fingerprint} ${field}`;
      this.arrivals.set(key, [...(this.arrivals.get(key) ?? []), body[field]]);
    }
  }
}

function expectNoLostFieldEdit({ clips }: LibraryState, { log, arrivals }: Simulation) {
  const edits = [...log.fieldEdits.values()].filter(({ video }) => !log.deletedVideos.has(video));
  expect(edits.length).toBeGreaterThan(10);
  for (const { video, field, value } of edits) {
    const arrivedValues = arrivals.get(`${video} ${field}`);
    expect(arrivedValues, `${field} of ${video}`).toContain(value);
    const clip = clips.find(({ fingerprint }) => fingerprint === video);
    expect(clip).toHaveProperty(field, arrivedValues?.at(-1));
  }
}

function expectNoLostMembership({ clips, tags, collections }: LibraryState, log: EditLog) {
  const memberships = clips.flatMap((clip) =>
    [
      ...tags.filter(({ id }) => clip.tagIds.includes(id)).map(({ name }) => name),
      ...collections.filter(({ clipIds }) => clipIds.includes(clip.id)).map(({ id }) => id),
    ].map((group) => `${clip.fingerprint} ${group}`),
  );
  const expectedMemberships = log.addedMemberships
    .filter(({ video }) => !log.deletedVideos.has(video))
    .filter(({ group }) => !log.deletedIds.has(group) && !log.unstableTagNames.has(group))
    .map(({ video, group }) => `${video} ${group}`)
    .filter((membership) => !log.removedMemberships.has(membership));
  expect(expectedMemberships.filter((membership) => !memberships.includes(membership))).toEqual([]);
}

function expectOnlyRequestedDeletions({ clips, tags, collections }: LibraryState, log: EditLog) {
  const keptVideos = [...log.importedVideos].filter((video) => !log.deletedVideos.has(video));
  expect(clips.map((clip) => clip.fingerprint)).toEqual(expect.arrayContaining(keptVideos));
  expect([...clips, ...tags, ...collections].filter(({ id }) => log.deletedIds.has(id))).toEqual(
    [],
  );
}

for (const seed of range(1, SEED_COUNT + 1)) {
  test(`three clients converge without losing an edit (seed ${seed})`, async ({ user }) => {
    test.slow();
    const clients = await Promise.all(range(3).map(() => SyncClient.create(user)));
    const simulation = new Simulation(clients, new SeededRandom(seed));

    await simulation.runSteps();

    const serverLibrary = await readServerLibrary(user);
    for (const client of clients) {
      expect(await readLocalLibrary(client.database)).toEqual(serverLibrary);
      expect(await readOutbox(client.database)).toEqual([]);
      expect(client.reportedErrors).toEqual([]);
    }
    expectOnlyRequestedDeletions(serverLibrary, simulation.log);
    expectNoLostFieldEdit(serverLibrary, simulation);
    expectNoLostMembership(serverLibrary, simulation.log);
  });
}
