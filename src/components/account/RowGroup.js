import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Card, Divider, SectionHeader } from '../common';

/** A titled card with a divider between its rows. */
const RowGroup = ({ title, children }) => (
  <View style={styles.group}>
    <SectionHeader variant="overline" title={title} />
    <Card padding="horizontal">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});

export default RowGroup;
