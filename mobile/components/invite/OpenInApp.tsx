import { installedAppUrl } from '@debei/core/links/addresses';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const PATIENCE_MS = 1500;
const PLATFORMS = ['ios', 'android'] as const;

interface Props {
  token: string;
  stores: InvitePreview['appStores'];
}

/** A browser does not tell whether an app took the link. If the page is still in front, none did. */
export function OpenInApp({ token, stores }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'trying' | 'missing'>('idle');
  const close = (): void => setState('idle');
  const offers = PLATFORMS.flatMap((platform) =>
    stores[platform] ? { platform, url: stores[platform] } : [],
  );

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
        title={t('invite.noApp.title')}
        onClose={close}
        footer={<Button label={t('invite.noApp.stay')} onPress={close} />}
      >
        <Text color="softInk">
          {t(offers.length > 0 ? 'invite.noApp.withStores' : 'invite.noApp.text')}
        </Text>
        {offers.map(({ platform, url }) => (
          <Button
            key={platform}
            role="link"
            variant="secondary"
            label={t(`invite.noApp.${platform}`)}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </Sheet>
    </>
  );
}
