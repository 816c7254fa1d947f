import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/tokens';
import { Cover, isPublic, type Pictured } from './Cover';
import { PictureViewer } from './PictureViewer';

const HEIGHT = 200;
/** How far the first card lies on it. */
export const HERO_OVERLAP = 32;

interface Props {
  subject: Pictured;
  link?: string;
}

/** The top of an event's or place's screen. A tap on a picture shows all of it. */
export function Hero({ subject, link }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const { picture } = subject;
  return (
    <Cover
      subject={subject}
      link={link}
      size="screen"
      iconSize={84}
      style={{ height: HEIGHT + top, paddingTop: top + space.xl }}
    >
      {picture && (
        <Touchable
          aria-label={t('pictures.showAll')}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          <Shade />
          {picture.credit ? (
            <View style={styles.credit}>
              <Text variant="caption" color="onArtwork" numberOfLines={1}>
                {picture.credit}
              </Text>
            </View>
          ) : null}
        </Touchable>
      )}
      {picture && isOpen && (
        <PictureViewer
          picture={picture}
          isPublic={isPublic(subject)}
          link={link}
          onClose={() => setOpen(false)}
        />
      )}
    </Cover>
  );
}

/** Keeps the status bar and the header's buttons apart from a light picture. */
function Shade() {
  const id = `shade${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset="0" stopColor="black" stopOpacity={0.5} />
          <Stop offset="0.5" stopColor="black" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  credit: {
    maxWidth: '70%',
    marginBottom: HERO_OVERLAP + space.sm,
    marginRight: space.gutter,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    backgroundColor: '#000000A6',
  },
});
