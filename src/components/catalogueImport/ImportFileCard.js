import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import { Card, ListRow } from '../common';

const PROGRESS_TEXTS = {
  checking: 'Checking every row…',
  importing: 'Importing…',
};

const ImportFileCard = ({ file, step }) => (
  <Card padding="horizontal">
    <ListRow
      icon={FileSpreadsheet}
      title={file.name}
      subtitle={PROGRESS_TEXTS[step]}
      right={
        step in PROGRESS_TEXTS && (
          <ActivityIndicator aria-hidden color={colors.action} />
        )
      }
      aria-live="polite"
    />
  </Card>
);

export default ImportFileCard;
