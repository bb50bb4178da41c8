import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { Card, Divider, ListRow } from '../common';

/** One kind of data and its `purpose`, above `children`. */
const DataCard = ({ icon, title, purpose, children }) => (
  <Card padding="horizontal" style={styles.card}>
    <ListRow icon={icon} title={title} subtitle={purpose} />
    <Divider style={styles.divider} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  divider: { marginBottom: spacing.xs },
});

export default DataCard;
