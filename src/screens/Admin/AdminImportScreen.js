import Check from 'lucide-react-native/icons/check';
import ImportFileCard from '../../components/catalogueImport/ImportFileCard';
import ImportFooter from '../../components/catalogueImport/ImportFooter';
import ImportGuide from '../../components/catalogueImport/ImportGuide';
import ImportReport from '../../components/catalogueImport/ImportReport';
import {
  EmptyState,
  InlineMessage,
  SkeletonRows,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import {
  describeImportResult,
  getImportErrorMessage,
} from '../../features/catalogueImport/describeImport';
import { useCatalogueImport } from '../../features/catalogueImport/useCatalogueImport';
import { navigateToTab } from '../../navigation/navigateToTab';
import { isTransientError } from '../../utils/errors';

const TITLE = 'Import designs';

const AdminImportScreen = ({ navigation }) => {
  const catalogueImport = useCatalogueImport();
  const { step, file, report, error, recheckFile } = catalogueImport;

  if (step === 'imported') {
    return (
      <Screen key={step} scroll title={TITLE}>
        <EmptyState
          icon={Check}
          tone="success"
          title="Import complete"
          message={describeImportResult(report)}
          actionLabel="See designs"
          onAction={() => navigateToTab(navigation, 'AdminDesigns')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      // A new key starts each file's result at the top.
      key={file?.uri}
      scroll
      title={TITLE}
      footer={<ImportFooter catalogueImport={catalogueImport} />}
    >
      {file && <ImportFileCard file={file} step={step} />}
      {error && !report && (
        <InlineMessage
          message={getImportErrorMessage(error)}
          actionLabel="Retry"
          onAction={isTransientError(error) ? recheckFile : undefined}
        />
      )}
      {step === 'checking' && <SkeletonRows count={2} thumbnailSize={36} />}
      {report && <ImportReport report={report} />}
      {!report && step !== 'checking' && <ImportGuide />}
    </Screen>
  );
};

export default AdminImportScreen;
