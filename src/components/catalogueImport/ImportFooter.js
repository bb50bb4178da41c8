import FileUp from 'lucide-react-native/icons/file-up';
import { getImportErrorMessage } from '../../features/catalogueImport/describeImport';
import { formatCount } from '../../utils/format';
import { Button, InlineMessage } from '../common';

/** The next step of a `catalogueImport` from `useCatalogueImport`. */
const ImportFooter = ({ catalogueImport }) => {
  const { step, file, report, error, pickFile, importFile } = catalogueImport;
  if (report?.errors.length !== 0) {
    return (
      <Button
        icon={FileUp}
        label={file ? 'Choose another file' : 'Choose a file'}
        disabled={step === 'checking'}
        onPress={pickFile}
      />
    );
  }
  const rowCount = report.createdCount + report.updatedCount;
  return (
    <>
      {error && <InlineMessage message={getImportErrorMessage(error)} />}
      <Button
        label={`Import ${formatCount(rowCount, 'design')}`}
        isLoading={step === 'importing'}
        onPress={importFile}
      />
      <Button
        variant="text"
        size="small"
        label="Choose another file"
        disabled={step === 'importing'}
        onPress={pickFile}
      />
    </>
  );
};

export default ImportFooter;
