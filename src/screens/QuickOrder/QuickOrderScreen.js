import { FlashList } from '@shopify/flash-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, TextField, useToast } from '../../components/common';
import Screen from '../../components/layout/Screen';
import EditEntrySheet from '../../components/quickOrder/EditEntrySheet';
import EntryRow from '../../components/quickOrder/EntryRow';
import ListNotices from '../../components/quickOrder/ListNotices';
import ListTips from '../../components/quickOrder/ListTips';
import QuickOrderFooter from '../../components/quickOrder/QuickOrderFooter';
import { spacing } from '../../constants';
import {
  MAX_DRAFT_LENGTH,
  moveRowsToCart,
  restoreDraft,
  selectDraft,
  setDraft,
} from '../../features/quickOrder/draft';
import {
  answerAll,
  isUnresolved,
  rewriteList,
} from '../../features/quickOrder/editList';
import { useListRows } from '../../features/quickOrder/useListRows';
import { useQueueRefresh } from '../../features/sync/useQueueRefresh';
import { navigateToTab } from '../../navigation/navigateToTab';
import { formatCount } from '../../utils/format';

const PLACEHOLDER = 'R-101 size 14 x 6\nE-301 2 pcs\nB-203 2.4 x 2, 2.6 x 4';
const TOO_LONG_MESSAGE = 'That list is too long. Paste it in smaller parts.';
const VISIBLE_CONTENT_POSITION = { disabled: true };

const QuickOrderScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const listRef = useRef(null);
  const text = useSelector(selectDraft);
  const { rows, error, retry } = useListRows(text);
  const [isTooLong, setIsTooLong] = useState(false);
  const [editor, setEditor] = useState({ isVisible: false, text: '' });
  // The list is added to the cart's quantities, so they have to be current.
  useQueueRefresh('cart');

  const openScanner = () => navigation.navigate('ScanToList');
  const openCart = () => navigateToTab(navigation, 'Cart');
  const closeEditor = () => setEditor({ ...editor, isVisible: false });

  const changeText = newText => {
    setIsTooLong(newText.length > MAX_DRAFT_LENGTH);
    if (newText.length <= MAX_DRAFT_LENGTH) {
      dispatch(setDraft(newText));
    }
  };

  const changeTextWithUndo = (newText, message) => {
    changeText(newText);
    showToast({
      message,
      actionLabel: 'Undo',
      onAction: () => dispatch(restoreDraft(text, newText)),
    });
  };

  const replaceRow = (rowIndex, rowText) => {
    const newText = rewriteList(rows, (row, index) =>
      index === rowIndex ? rowText : row.text,
    );
    if (rowText) {
      changeText(newText);
    } else {
      changeTextWithUndo(newText, 'Line removed');
    }
  };

  const saveEditor = rowText => {
    if (editor.isVisible) {
      replaceRow(editor.rowIndex, rowText);
      closeEditor();
    }
  };

  const addReadyRows = pieceCount => {
    if (!dispatch(moveRowsToCart(rows, text))) {
      return;
    }
    Keyboard.dismiss();
    if (rows.some(isUnresolved)) {
      showToast({
        message: `Added ${formatCount(pieceCount, 'piece')}`,
        actionLabel: 'View cart',
        targetRouteName: 'Cart',
        onAction: openCart,
      });
    } else {
      openCart();
    }
  };

  const showUnresolvedRow = () => {
    Keyboard.dismiss();
    listRef.current.scrollToIndex({
      index: rows.findIndex(isUnresolved),
      viewPosition: 0.5,
      animated: true,
    });
  };

  const renderRow = ({ item: row, index }) => (
    <EntryRow
      row={row}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      onEdit={() =>
        setEditor({ isVisible: true, rowIndex: index, text: row.text })
      }
      onReplace={rowText => replaceRow(index, rowText)}
      onSearch={query => navigation.navigate('Search', { query })}
    />
  );

  const header = (
    <View style={styles.header}>
      <TextField
        label="Type or paste designs, one per line"
        labelAction={
          text
            ? {
                label: 'Clear',
                onPress: () => changeTextWithUndo('', 'List cleared'),
              }
            : undefined
        }
        placeholder={PLACEHOLDER}
        value={text}
        error={isTooLong && TOO_LONG_MESSAGE}
        onChangeText={changeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.input}
      />
      <ListNotices
        rows={rows}
        error={error}
        onRetry={retry}
        onAnswerAll={type =>
          changeTextWithUndo(answerAll(rows, type), 'List updated')
        }
      />
    </View>
  );

  return (
    <Screen
      title="Quick order"
      right={
        <IconButton
          variant="bar"
          icon={ScanLine}
          accessibilityLabel="Scan tags"
          onPress={openScanner}
        />
      }
      footer={
        <QuickOrderFooter
          rows={rows}
          isChecking={!error && rows.some(row => row.status === 'pending')}
          onAdd={addReadyRows}
          onShowUnresolved={showUnresolvedRow}
        />
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListTips onScan={openScanner} />}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <EditEntrySheet
        isVisible={editor.isVisible}
        text={editor.text}
        onChangeText={rowText => setEditor({ ...editor, text: rowText })}
        onSave={saveEditor}
        onClose={closeEditor}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  input: { height: 129 },
});

export default QuickOrderScreen;
