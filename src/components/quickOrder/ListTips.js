import MessageSquare from 'lucide-react-native/icons/message-square';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Table from 'lucide-react-native/icons/table';
import { Card, Divider, ListRow } from '../common';

/** The ways to fill an empty list. */
const ListTips = ({ onScan }) => (
  <Card padding="horizontal">
    <ListRow
      icon={MessageSquare}
      title="Paste a chat message"
      subtitle="Names, times and numbering are left out"
    />
    <Divider />
    <ListRow
      icon={Table}
      title="Paste spreadsheet rows"
      subtitle="With or without the row of headings"
    />
    <Divider />
    <ListRow
      icon={ScanLine}
      title="Scan a tray of tags"
      subtitle="Each tag adds one piece"
      onPress={onScan}
    />
  </Card>
);

export default ListTips;
