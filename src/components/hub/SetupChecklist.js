import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import {
  Card,
  Divider,
  IconBadge,
  ListRow,
  SectionHeader,
  Text,
} from '../common';

const BADGE_SIZE = 32;

const StepNumber = ({ number, isNext }) => (
  <View aria-hidden style={[styles.number, isNext && styles.nextNumber]}>
    <Text
      variant="smallStrong"
      color={isNext ? colors.white : colors.action}
      allowFontScaling={false}
    >
      {number}
    </Text>
  </View>
);

/** The first day's `steps`, from `listSetupSteps`. */
const SetupChecklist = ({ steps }) => {
  const navigation = useNavigation();
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);
  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title="Open your catalogue" />
        <Text variant="small" color={colors.textSecondary}>
          {`${doneCount} of ${steps.length} steps done`}
        </Text>
      </View>
      <Card padding="horizontal">
        {steps.map((step, index) => (
          <Fragment key={step.routeName}>
            {index > 0 && <Divider />}
            {step.isDone ? (
              <ListRow
                left={
                  <IconBadge icon={Check} tone="success" size={BADGE_SIZE} />
                }
                title={step.title}
                value="Done"
                accessible
              />
            ) : (
              <ListRow
                left={
                  <StepNumber number={index + 1} isNext={step === nextStep} />
                }
                title={step.title}
                subtitle={step.description}
                onPress={() => navigation.navigate(step.routeName)}
              />
            )}
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  number: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.actionTint,
  },
  nextNumber: { backgroundColor: colors.action },
});

export default SetupChecklist;
