import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import {
  describeErrorCount,
  describeErrorLocation,
  formatNames,
} from '../../features/catalogueImport/describeImport';
import { Card, Divider, InlineMessage, StatRow, Text } from '../common';

const RowErrors = ({ errors }) => (
  <Card>
    {errors.map((error, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider gap={spacing.md} />}
        <View accessible style={styles.entry}>
          <Text variant="smallStrong">{describeErrorLocation(error)}</Text>
          <Text variant="small">{error.message}</Text>
        </View>
      </Fragment>
    ))}
  </Card>
);

const PlannedChanges = ({ report }) => (
  <Card>
    <StatRow
      stats={[
        { label: 'New designs', value: report.createdCount },
        { label: 'Updated', value: report.updatedCount },
        { label: 'New collections', value: report.newCollections.length },
      ]}
    />
    {report.newCollections.length > 0 && (
      <>
        <Divider gap={spacing.md} />
        <View accessible style={styles.entry}>
          <Text variant="caption">Collections to be created</Text>
          <Text variant="smallMedium">
            {formatNames(report.newCollections)}
          </Text>
        </View>
      </>
    )}
  </Card>
);

/** The result of a dry run: its errors, or what the import would change. */
const ImportReport = ({ report }) => {
  const hasErrors = report.errors.length > 0;
  return (
    <View style={styles.report}>
      {hasErrors ? (
        <InlineMessage message={describeErrorCount(report)} />
      ) : (
        <InlineMessage
          tone="success"
          message="No problems found. Nothing changes until you import."
        />
      )}
      {report.ignoredColumns.length > 0 && (
        <InlineMessage
          tone="warning"
          message={`These columns are not recognised and will be skipped: ${formatNames(report.ignoredColumns)}.`}
        />
      )}
      {hasErrors ? (
        <RowErrors errors={report.errors} />
      ) : (
        <PlannedChanges report={report} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  report: { gap: spacing.md },
  entry: { gap: spacing.xs },
});

export default ImportReport;
