import type { PictureSizeName } from '@debei/core/pictures';
import type { Picture } from '@debei/core/schemas/picture';
import type { Category, PlaceType } from '@debei/core/vocabulary';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui/Artwork';
import { themedStyles } from '@/theme/themedStyles';
import { PictureImage } from './PictureImage';

/** An event or a place. */
export type Pictured = { id: string; picture?: Picture | null } & (
  { title: string; category: Category; visibility?: string } | { name: string; type: PlaceType }
);

export const isPublic = (subject: Pictured): boolean =>
  !('category' in subject) || subject.visibility === 'public';

interface Props {
  subject: Pictured;
  size?: PictureSizeName;
  /** The token of the link by which the viewer sees the event. */
  link?: string;
  iconSize?: number;
  /** Gives it its size and corners. */
  style?: StyleProp<ViewStyle>;
  /** Badges that lie on it. */
  children?: ReactNode;
}

/** An event's or place's picture, or else its artwork. */
export function Cover({ subject, size = 'row', link, ...frame }: Props) {
  const styles = useStyles();
  if (subject.picture) {
    return (
      <View style={[styles.frame, frame.style]}>
        <PictureImage
          picture={subject.picture}
          size={size}
          isPublic={isPublic(subject)}
          link={link}
        />
        {frame.children}
      </View>
    );
  }
  return 'category' in subject ? (
    <Artwork {...frame} seed={subject.id} category={subject.category} title={subject.title} />
  ) : (
    <Artwork {...frame} seed={subject.id} placeType={subject.type} title={subject.name} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
}));
