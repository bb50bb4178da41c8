import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useTemplateShare } from '../../features/catalogueImport/useTemplateShare';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  ListRow,
  SectionHeader,
} from '../common';

const COLUMN_EXAMPLES = [
  ['Design no', 'R-101'],
  ['Name', 'Classic Court Band'],
  ['Collections', 'Bridal | Temple Gold'],
  ['Category', 'Ring'],
  ['Purity', '22K, 18K, 14K or 925'],
  ['Gross weight', '4.250'],
  ['Net weight', '4.000'],
  ['Stone details', 'Ruby 1 pc 1.25 ct'],
  ['Making charge', '500'],
  ['Making type', 'Per gram or per piece'],
  ['Sizes', '12 | 14 | 16'],
  ['Is new arrival', 'Yes or no'],
];

/** Explains the import before a file is chosen. */
const ImportGuide = () => {
  const { isSharing, shareTemplate } = useTemplateShare();
  return (
    <View style={styles.guide}>
      <Card padding="horizontal">
        <ListRow
          icon={FileSpreadsheet}
          title="One row for each design"
          subtitle="Excel or CSV, up to 50,000 rows."
        />
        <Divider />
        <ListRow
          icon={RefreshCw}
          title="Existing designs are updated"
          subtitle="Photos, and any column that you leave out, stay as they are."
        />
        <Divider />
        <ListRow
          icon={ListChecks}
          title="You see a check first"
          subtitle="Nothing changes until you confirm."
        />
      </Card>
      <Button
        variant="outline"
        icon={Share2}
        label="Share the template"
        isLoading={isSharing}
        onPress={shareTemplate}
      />
      <SectionHeader
        variant="overline"
        title="Column headings and examples"
        style={styles.heading}
      />
      <Card>
        {COLUMN_EXAMPLES.map(([heading, example], index) => (
          <Fragment key={heading}>
            {index > 0 && <Divider gap={spacing.xs} />}
            <DetailRow label={heading} value={example} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  guide: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
});

export default ImportGuide;
