import { ImportScreen } from '../imports/ImportScreen';
import { DeskScreen } from './DeskScreen';
import { PlaceFormScreen } from './PlaceFormScreen';
import { PreviewScreen } from './PreviewScreen';
import { SourceScreen } from './sources/SourceScreen';
import { SuspendedScreen } from './SuspendedScreen';

export const screens = {
  DeskScreen,
  ImportScreen,
  PlaceFormScreen,
  PreviewScreen,
  SourceScreen,
  SuspendedScreen,
};
