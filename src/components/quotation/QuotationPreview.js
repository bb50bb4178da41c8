import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors, spacing } from '../../constants';
import { createQuotationPdf } from '../../features/quotation/createQuotationPdf';
import { useQuotationExport } from '../../features/quotation/useQuotationExport';
import { useTask } from '../../features/quotation/useTask';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';
import { Button, EmptyState, InlineMessage } from '../common';
import Screen from '../layout/Screen';
import PageSkeleton from './PageSkeleton';

const AT_COST_MESSAGE =
  'With no markup, these amounts equal your cost and reveal the making charge.';

/** A screen with the PDF of `quotation`, Save and Share. `children` go above it. */
const QuotationPreview = ({ quotation, right, children }) => {
  const dispatch = useDispatch();
  const platform = usePlatform();
  const getMediaUrl = useMediaUrl();
  const {
    result: pdf,
    error,
    retry,
  } = useTask(
    useCallback(
      () => dispatch(createQuotationPdf(quotation, getMediaUrl)),
      [dispatch, quotation, getMediaUrl],
    ),
  );
  const [unreadablePdf, setUnreadablePdf] = useState(null);
  const hasFailed = Boolean(error) || pdf === unreadablePdf;
  const isReady = Boolean(pdf) && !hasFailed;
  const { sharePdf, savePdf, errorMessage } = useQuotationExport(
    quotation,
    pdf?.path,
  );

  const footer = (
    <View style={styles.footer}>
      {errorMessage && <InlineMessage message={errorMessage} />}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          icon={Download}
          label="Save"
          disabled={!isReady}
          onPress={savePdf}
          style={styles.fill}
        />
        <Button
          icon={Share2}
          label="Share"
          disabled={!isReady}
          onPress={sharePdf}
          style={styles.fill}
        />
      </View>
    </View>
  );

  return (
    <Screen title="Quotation" right={right} footer={footer}>
      <View style={styles.content}>
        {children}
        {quotation.isAtCost && (
          <InlineMessage tone="warning" message={AT_COST_MESSAGE} />
        )}
        {isReady && !pdf.hasAllThumbnails && (
          <InlineMessage
            tone="warning"
            message="Some pictures could not be loaded."
            actionLabel="Retry"
            onAction={retry}
          />
        )}
        {hasFailed ? (
          <EmptyState
            icon={FileX}
            title="Could not make the PDF"
            actionLabel="Retry"
            onAction={retry}
          />
        ) : (
          <View style={styles.paper}>
            {pdf ? (
              <platform.PdfViewer
                path={pdf.path}
                onError={() => setUnreadablePdf(pdf)}
                style={styles.fill}
              />
            ) : (
              <PageSkeleton />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  paper: { flex: 1, borderWidth: 1, borderColor: colors.border },
  footer: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});

export default QuotationPreview;
