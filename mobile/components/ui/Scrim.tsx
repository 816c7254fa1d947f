import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

/** Dims what lies behind a sheet or dialog. A shortcut for fingers, so it never takes the focus. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a browser would follow the touch with a click on whatever lay behind.
        event.preventDefault();
        onPress();
      }}
      style={useStyles().scrim}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
