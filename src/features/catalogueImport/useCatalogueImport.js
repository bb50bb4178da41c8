import { useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { useUpload } from '../../hooks/useUpload';
import { api } from '../../store/api';

/**
 * Drives one import. `step` is idle, checking, checked, importing or imported.
 * A failed request sets `error` and keeps the `file`, so it can be sent again.
 */
export const useCatalogueImport = () => {
  const { documentPicker } = usePlatform();
  const upload = useUpload(api.endpoints.importDesigns, 'file');
  const [state, setState] = useState({ step: 'idle' });

  const checkFile = async file => {
    setState({ step: 'checking', file });
    try {
      const report = await upload({ files: [file], arg: { dryRun: true } });
      setState({ step: 'checked', file, report });
    } catch (error) {
      setState({ step: 'checked', file, error });
    }
  };

  const pickFile = async () => {
    try {
      const file = await documentPicker.pickSpreadsheet();
      if (file) {
        await checkFile(file);
      }
    } catch {
      setState({ step: 'idle', error: { code: 'file_unavailable' } });
    }
  };

  const importFile = async () => {
    const { file, report: dryRunReport } = state;
    setState({ step: 'importing', file, report: dryRunReport });
    try {
      const report = await upload({ files: [file], arg: { dryRun: false } });
      // The catalogue may have changed since the dry run.
      const step = report.errors.length > 0 ? 'checked' : 'imported';
      setState({ step, file, report });
    } catch (error) {
      setState({ step: 'checked', file, report: dryRunReport, error });
    }
  };

  return {
    ...state,
    pickFile,
    importFile,
    recheckFile: () => checkFile(state.file),
  };
};
