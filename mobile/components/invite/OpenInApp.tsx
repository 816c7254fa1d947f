import { installedAppUrl } from '@debei/core/links/addresses';
import { noAppNote } from '@debei/core/links/no-app';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { hasAskedForApp } from './useTakeOver';

const PATIENCE_MS = 1500;

interface Props {
  token: string;
  stores: InvitePreview['appStores'];
}

/** A browser does not tell whether an app took the link. If the page is still in front, none did. */
export function OpenInApp({ token, stores }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'trying' | 'missing'>(() =>
    hasAskedForApp() ? 'missing' : 'idle',
  );
  const close = (): void => setState('idle');
  const { title, text, offers } = noAppNote(useLanguage(), stores);

  useEffect(() => {
    if (state !== 'trying') return undefined;
    const timer = setTimeout(() => setState('missing'), PATIENCE_MS);
    const leaving = AppState.addEventListener('change', () => setState('idle'));
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [state]);

  function open(): void {
    setState('trying');
    void openURL(installedAppUrl(token));
  }

  return (
    <>
      <Button
        compact
        variant="quiet"
        label={t('invite.link.openInApp')}
        busy={state === 'trying'}
        onPress={open}
      />
      <Sheet
        visible={state === 'missing'}
        title={title}
        onClose={close}
        footer={<Button label={t('invite.link.noApp.stay')} onPress={close} />}
      >
        <Text color="softInk">{text}</Text>
        {offers.map(({ label, url }) => (
          <Button
            key={label}
            role="link"
            variant="secondary"
            label={label}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </Sheet>
    </>
  );
}
