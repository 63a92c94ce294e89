import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface EqualColumnsProps {
  children: ReactNode;
  /** The width at 100% text size below which the columns wrap. */
  minColumnWidth: number;
  gap: number;
}

export function EqualColumns({ children, minColumnWidth, gap }: EqualColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
