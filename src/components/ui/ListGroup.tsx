import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
  testID?: string;
}

/** A card of rows with dividers between them. A virtualised list uses `ListGroupItem`. */
export function ListGroup({ children, testID }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  rows: { borderRadius: radius.card, overflow: 'hidden' },
});
