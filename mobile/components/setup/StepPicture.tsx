import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useRoom } from '@/hooks/useRoom';
import { themedStyles } from '@/theme/themedStyles';

/** An icon amid ripples, where there is room for it. */
export function StepPicture({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  if (!useRoom().isTall) return null;
  return (
    <View style={[styles.ring, styles.outer]}>
      <View style={[styles.ring, styles.inner]}>
        <View style={[styles.ring, styles.core]}>
          <Icon icon={icon} size={36} color="onAccent" />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  ring: { padding: space.lg, borderRadius: radius.round },
  outer: { alignSelf: 'center', backgroundColor: `${colors.accent}12` },
  inner: { backgroundColor: `${colors.accent}1F` },
  core: { backgroundColor: colors.accent },
}));
