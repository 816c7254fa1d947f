/** Whose words a public copy holds. It outlasts the copy's link to its original. */
export interface PublicationRow {
  eventId: string;
  authorId: string;
}

declare module '../../platform/db/database' {
  interface Database {
    publications: PublicationRow;
  }
}
