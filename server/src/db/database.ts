import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AnswerTables } from '../answers/tables';
import type { AvailabilityTables } from '../availability/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { ChatTables } from '../chat/tables';
import type { CurationTables } from '../curation/tables';
import type { EventTables } from '../events/tables';
import type { FriendTables } from '../friends/tables';
import type { GroupTables } from '../groups/tables';
import type { ImportTables } from '../imports/tables';
import type { InviteTables } from '../invites/tables';
import type { NoticeTables } from '../notices/tables';
import type { PlaceTables } from '../places/tables';
import type { SafetyTables } from '../safety/tables';
import type { WeatherTables } from '../weather/tables';

export type Database = AccountTables &
  AnswerTables &
  AvailabilityTables &
  CatalogueTables &
  ChatTables &
  CurationTables &
  EventTables &
  FriendTables &
  GroupTables &
  ImportTables &
  InviteTables &
  NoticeTables &
  PlaceTables &
  SafetyTables &
  WeatherTables;

export type Db = Kysely<Database>;
