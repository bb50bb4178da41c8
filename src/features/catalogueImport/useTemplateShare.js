import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../components/common';
import { usePlatform } from '../../hooks/usePlatform';
import { api, fetchFresh } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { shareTextFile } from '../../utils/shareTextFile';

export const useTemplateShare = () => {
  const dispatch = useDispatch();
  const { files } = usePlatform();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  const shareTemplate = async () => {
    setIsSharing(true);
    try {
      const text = await dispatch(fetchFresh(api.endpoints.getImportTemplate));
      await shareTextFile(files, {
        fileName: 'karatline-designs.csv',
        text,
        mimeType: 'text/csv',
        title: 'Import template',
      });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
    setIsSharing(false);
  };

  return { isSharing, shareTemplate };
};
