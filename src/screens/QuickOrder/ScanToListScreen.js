import ScanSizeSheet from '../../components/quickOrder/ScanSizeSheet';
import ScanSummary from '../../components/quickOrder/ScanSummary';
import ScannerLayout from '../../components/scanner/ScannerLayout';
import { useScanSession } from '../../features/quickOrder/useScanSession';

const ScanToListScreen = ({ navigation }) => {
  const session = useScanSession();
  return (
    <ScannerLayout
      title="Scan tags"
      hint="Each tag adds one piece to your list"
      lookup={session.lookup}
      isPaused={Boolean(session.unsizedDesign)}
      onScan={session.handleScan}
      summary={
        <ScanSummary pieces={session.pieces} onUndo={session.undoLastPiece} />
      }
      action={{ label: 'Done', onPress: () => navigation.popTo('QuickOrder') }}
    >
      <ScanSizeSheet
        design={session.unsizedDesign}
        onChoose={session.chooseSize}
        onClose={session.skipDesign}
      />
    </ScannerLayout>
  );
};

export default ScanToListScreen;
