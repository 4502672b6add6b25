import { View, type ViewProps, type ViewStyle } from 'react-native';

const marked = { dataSet: { listCell: true } };

/** Recycled cells lie in the page in any order. This gives Tab and screen readers the one on screen. */
export function ListCell({
  index,
  style,
  ...props
}: ViewProps & { index: number }) {
  const order = { readingOrder: String(index) } as ViewStyle;
  return <View {...props} {...marked} style={[style, order]} />;
}
