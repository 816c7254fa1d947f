import type { Town } from '@debei/core/region/towns';
import type { UserChanges } from '@debei/core/schemas/user';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/base';
import { useUpdateMeMutation } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { locate } from '@/store/locating';
import { selectWhereabouts, whereaboutsChosen } from '@/store/session';
import { TownSheet } from './TownSheet';
import { TroubleBanner } from './TroubleBanner';
import { useOrigin } from './useOrigin';

export interface LocationChoiceProps {
  /** Giving a location also turns personalisation on. Keep its switch in sight. */
  personalises?: boolean;
}

/** The location mode and home town. Each choice is saved as it is made, a visitor's on the device. */
export function LocationChoice({ personalises }: LocationChoiceProps) {
  const { t } = useTranslation();
  const me = useOptionalMe();
  const { locationMode, homeTown } = useAppSelector(selectWhereabouts);
  const { origin, isSearching, trouble } = useOrigin();
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const [updateMe] = useUpdateMeMutation();
  // Set while the town list is open: the mode that will go with the town.
  const [townFor, setTownFor] = useState<'home' | 'device'>();
  const optIn = personalises ? { personalise: true } : {};

  function save(changes: UserChanges): void {
    if (me) return void write(() => updateMe(changes));
    dispatch(whereaboutsChosen(changes));
    dispatch(api.util.invalidateTags(['EventList', 'Place', 'Event']));
  }

  // The mode is kept after a refusal, so that allowing it in the system's settings is enough.
  async function chooseDevice(): Promise<void> {
    const isGranted = (await location.request()) === 'granted';
    save({ locationMode: 'device', ...(isGranted && optIn) });
    await dispatch(locate());
  }

  function chooseHome(): void {
    if (homeTown && locationMode !== 'home') save({ locationMode: 'home', ...optIn });
    else setTownFor('home');
  }

  function chooseTown({ name }: Town): void {
    setTownFor(undefined);
    save({ homeTown: name, locationMode: townFor, ...optIn });
  }

  function deviceHint(): string {
    if (origin?.source === 'device') return t('location.device.found', { town: origin.town });
    return t(isSearching ? 'location.searching' : 'location.device.hint');
  }

  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('location.title')}>
        <ChoiceRow
          icon={Navigation}
          title={t('location.device.title')}
          subtitle={deviceHint()}
          selected={locationMode === 'device'}
          onPress={chooseDevice}
        />
        <ChoiceRow
          icon={House}
          title={t('location.home.title')}
          subtitle={homeTown ?? t('location.home.hint')}
          selected={locationMode === 'home' && homeTown !== null}
          onPress={chooseHome}
        />
        <ChoiceRow
          icon={MapPinOff}
          title={t('location.off.title')}
          subtitle={t('location.off.hint')}
          selected={locationMode === 'off'}
          onPress={() => save({ locationMode: 'off' })}
        />
      </RowGroup>
      {trouble && <TroubleBanner trouble={trouble} onRetry={chooseDevice} />}
      {(homeTown !== null || trouble) && (
        <Button
          variant="secondary"
          label={t(homeTown ? 'location.home.change' : 'location.home.choose')}
          onPress={() => setTownFor(trouble ? 'device' : 'home')}
        />
      )}
      {townFor && (
        <TownSheet
          title={t('location.home.choose')}
          onClose={() => setTownFor(undefined)}
          selected={homeTown}
          onSelect={chooseTown}
        />
      )}
    </>
  );
}
