import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import Card from './Card';
import Divider from './Divider';
import SectionHeader from './SectionHeader';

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
