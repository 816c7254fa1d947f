import type { Place } from '@debei/core/schemas/place';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';

/**
 * This process's copy of the public events and the places. Each session look-up also reads the
 * current version, so a signed-in request never sees an older one.
 */
export class Catalogue {
  readonly events = new Map<string, EventRow>();
  readonly places = new Map<string, Place>();
  version = 0;
  private loading: Promise<void> | null = null;

  constructor(private readonly stores: Stores) {}

  async refresh(): Promise<void> {
    await this.catchUpTo(await this.stores.catalogue.version());
  }

  async catchUpTo(version: number): Promise<void> {
    while (this.version < version) {
      await (this.loading ??= this.load(version).finally(() => (this.loading = null)));
    }
  }

  private async load(version: number): Promise<void> {
    const ids = (await this.stores.catalogue.changesSince(this.version)).map(({ id }) => id);
    const [events, places] = await Promise.all([
      this.stores.events.byIds(ids),
      this.stores.catalogue.places(ids),
    ]);
    for (const id of ids) {
      this.events.delete(id);
      this.places.delete(id);
    }
    for (const event of events) this.events.set(event.id, event);
    for (const place of places) this.places.set(place.id, place);
    this.version = version;
  }
}
