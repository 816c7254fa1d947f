import { choicesFor, greetingsOf } from '@debei/core/links/glance-words';
import type { InvitePreview, LinkAnswer } from '@debei/core/schemas/invite';
import { whereInWords } from '@debei/core/where';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { HeroScreen } from '@/components/event/HeroScreen';
import { WhenAndWhere } from '@/components/event/WhenAndWhere';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useOptionalMe } from '@/hooks/useMe';
import { themedStyles } from '@/theme/themedStyles';
import { GlanceCard } from './GlanceCard';
import { OpenInApp } from './OpenInApp';

const IN_BROWSER = Platform.OS === 'web';

interface Props {
  token: string;
  preview: InvitePreview;
  onJoin: (wish: LinkAnswer) => void;
  isJoining: boolean;
}

/** Laid out like the server's page for the link, which it replaces. */
export function Invitation({ token, preview, onJoin, isJoining }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const styles = useStyles();
  const me = useOptionalMe();
  const [greeting, host] = greetingsOf(locale, preview);
  const [main, ...others] = choicesFor(locale, preview);

  const brand = (
    <View style={styles.brand}>
      <Text variant="heading" color="accent">
        Debei
      </Text>
    </View>
  );
  const buttons = (
    <>
      <View style={[styles.row, styles.wrapping]}>
        <Button
          label={main.label}
          busy={isJoining}
          onPress={() => onJoin({ answer: main.answer })}
          style={styles.growing}
        />
        <View style={[styles.row, styles.growing]}>
          {others.map(({ answer, label }) => (
            <Touchable
              key={answer}
              disabled={isJoining}
              onPress={() => onJoin({ answer })}
              style={[styles.other, styles.growing]}
            >
              <Text variant="strong">{label}</Text>
            </Touchable>
          ))}
        </View>
      </View>
      {IN_BROWSER && <OpenInApp token={token} stores={preview.appStores} />}
    </>
  );

  return (
    <HeroScreen
      subject={{ ...preview, id: preview.eventId }}
      link={token}
      header={() => (me ? <BackHeader /> : brand)}
      footer={buttons}
    >
      <Card>
        <View style={styles.tags}>
          <Tag label={greeting} />
          {host ? <Tag tone="neutral" label={host} /> : null}
          {preview.recurrence === 'weekly' && (
            <Tag tone="neutral" label={t('invite.link.weekly')} />
          )}
        </View>
        <Text variant="subtitle" level={1}>
          {preview.title}
        </Text>
        <WhenAndWhere
          when={preview}
          where={whereInWords(preview)}
          optionCount={preview.dateOptions.length || undefined}
        />
      </Card>
      <GlanceCard glance={preview} />
      {!me && (
        <Card>
          <SectionHeading
            inCard
            title={t(IN_BROWSER ? 'invite.link.howTitle' : 'invite.signInTitle')}
          />
          <Text color="softInk">{t('invite.link.howText')}</Text>
          <Button
            compact
            variant="secondary"
            label={t('invite.link.answered')}
            onPress={() => onJoin({})}
          />
        </Card>
      )}
    </HeroScreen>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  brand: {
    alignSelf: 'flex-start',
    margin: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  row: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  growing: { flexGrow: 1 },
  // Tighter than a button, so that all three fit in one line.
  other: {
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
}));
