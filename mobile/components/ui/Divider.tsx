import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.line },
}));
