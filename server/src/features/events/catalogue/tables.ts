export interface CatalogueChangeRow {
  /** A public event or a place, which may be gone. */
  id: string;
  version: number;
}

declare module '../../../platform/db/database' {
  interface Database {
    catalogue: { version: number };
    catalogueChanges: CatalogueChangeRow;
  }
}
