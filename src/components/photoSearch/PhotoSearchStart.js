import Gem from 'lucide-react-native/icons/gem';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card, Divider, ListRow, Text } from '../common';
import ViewfinderIllustration from './ViewfinderIllustration';

/** What Photo search shows before the first photo: how to take one that works. */
const PhotoSearchStart = () => (
  <View style={styles.container}>
    <ViewfinderIllustration />
    <View style={styles.introduction}>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        Find a design from a photo
      </Text>
      <Text variant="small" color={colors.textSecondary} align="center">
        Your photo is compared, never stored.
      </Text>
    </View>
    <Card padding="horizontal">
      <ListRow
        icon={Gem}
        title="One piece, plain background"
        subtitle="Velvet, paper or the counter"
      />
      <Divider />
      <ListRow
        icon={Sun}
        title="Close up, in even light"
        subtitle="Show the front of the piece"
      />
      <Divider />
      <ListRow
        icon={MessageSquare}
        title="Screenshots work too"
        subtitle="From a chat, or a printed page"
      />
    </Card>
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.lg },
  introduction: { gap: spacing.xs },
});

export default PhotoSearchStart;
