import { LOCALES } from '@debei/core/vocabulary';
import { deskTexts } from '@/locales/deskTexts';
import { i18n } from '@/locales/i18n';
import { ImportScreen } from '../imports/ImportScreen';
import { OfferScreen } from '../imports/OfferScreen';
import { DeskScreen } from './DeskScreen';
import { PlaceFormScreen } from './PlaceFormScreen';
import { PreviewScreen } from './PreviewScreen';
import { SourceScreen } from './sources/SourceScreen';
import { SuspendedScreen } from './SuspendedScreen';

for (const locale of LOCALES) i18n.addResourceBundle(locale, 'translation', deskTexts[locale]);

export const screens = {
  DeskScreen,
  ImportScreen,
  OfferScreen,
  PlaceFormScreen,
  PreviewScreen,
  SourceScreen,
  SuspendedScreen,
};
