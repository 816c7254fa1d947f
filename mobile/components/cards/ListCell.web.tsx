import { View, type ViewProps, type ViewStyle } from 'react-native';
import './ListCell.css';

/** Reused rows are out of order in the page, so each tells keyboards and screen readers its turn. */
export function ListCell({ index, style, ...cell }: ViewProps & { index: number }) {
  return <View {...cell} style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}
