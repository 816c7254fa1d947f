/** A phone's screen reader goes by where rows are, so a plain view will do. */
export { View as ListCell } from 'react-native';
