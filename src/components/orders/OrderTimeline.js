import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { colors, ORDER_STATUS_LABELS, radii, spacing } from '../../constants';
import {
  buildTimeline,
  canCancel,
  formatBuyerName,
} from '../../features/orders/orderSteps';
import { formatDateTime } from '../../utils/format';
import { Card, Icon, Text } from '../common';
import Remark from './Remark';
import StatusChangeButton from './StatusChangeButton';

const MARKER_SIZE = 20;

const formatAuthor = (step, isAdmin) =>
  step.byRole === 'admin' && !isAdmin ? 'Supplier' : formatBuyerName(step.by);

const TimelineStep = ({ step, nextStep, isAdmin }) => {
  const isReached = Boolean(step.at);
  const isCancelled = step.status === 'Cancelled';
  const label = ORDER_STATUS_LABELS[step.status];
  return (
    <View
      accessible
      testID={isReached ? 'reached-step' : undefined}
      aria-label={isReached ? undefined : `${label}, still to come`}
      style={styles.step}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.marker,
            isReached && styles.reached,
            isCancelled && styles.cancelled,
          ]}
        >
          {isReached && (
            <Icon
              icon={isCancelled ? X : Check}
              size={12}
              strokeWidth={2.5}
              color={colors.white}
            />
          )}
        </View>
        {nextStep && (
          <View style={[styles.connector, nextStep.at && styles.reached]} />
        )}
      </View>
      <View style={[styles.text, nextStep && styles.textAboveStep]}>
        <Text
          variant={isReached ? 'bodyStrong' : 'body'}
          color={isReached ? colors.text : colors.textSecondary}
        >
          {label}
        </Text>
        {isReached && (
          <Text variant="caption">
            {`${formatDateTime(step.at)} · ${formatAuthor(step, isAdmin)}`}
          </Text>
        )}
        <Remark text={step.remark} tone={isCancelled ? 'error' : 'info'} />
      </View>
    </View>
  );
};

/** The order's history and remaining steps, with Cancel while the caller may cancel. */
const OrderTimeline = ({ order, isAdmin }) => {
  const steps = buildTimeline(order);
  return (
    <Card>
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          step={step}
          nextStep={steps[index + 1]}
          isAdmin={isAdmin}
        />
      ))}
      {canCancel(order) && (
        <View style={styles.cancelRow}>
          <StatusChangeButton
            order={order}
            status="Cancelled"
            variant="text"
            size="small"
            color={colors.danger}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.action, borderColor: colors.action },
  cancelled: { backgroundColor: colors.danger, borderColor: colors.danger },
  text: { flex: 1 },
  textAboveStep: { paddingBottom: spacing.md },
  cancelRow: {
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default OrderTimeline;
