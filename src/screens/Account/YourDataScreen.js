import Contact from 'lucide-react-native/icons/contact';
import Download from 'lucide-react-native/icons/download';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import DataCard from '../../components/account/DataCard';
import {
  Button,
  DetailRow,
  InlineMessage,
  QueryState,
  Skeleton,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { colors, spacing } from '../../constants';
import { shareAccountData } from '../../features/account/accountThunks';
import { describeAccountData } from '../../features/account/describeAccountData';
import { useDataSummary } from '../../features/account/useDataSummary';
import { selectUser } from '../../features/session/sessionSlice';
import { getErrorMessage } from '../../utils/errors';

const SECTIONS = [
  {
    name: 'contact',
    icon: Contact,
    title: 'Contact info',
    purpose: 'To reach you about orders',
  },
  {
    name: 'content',
    icon: NotebookPen,
    title: 'Your content',
    purpose: 'So it is the same on all your phones',
  },
  {
    name: 'identifiers',
    icon: Fingerprint,
    title: 'Identifiers',
    purpose: 'To sign you in and notify you',
  },
];

const DataCards = ({ rowsBySection }) =>
  SECTIONS.map(({ name, ...cardProps }) => (
    <DataCard key={name} {...cardProps}>
      {rowsBySection[name].map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </DataCard>
  ));

const DataCardSkeletons = () => (
  <View style={styles.skeletons}>
    {SECTIONS.map(({ name, ...cardProps }) => (
      <DataCard key={name} {...cardProps}>
        {['90%', '70%', '80%'].map(width => (
          <Skeleton key={width} width={width} style={styles.skeletonLine} />
        ))}
      </DataCard>
    ))}
  </View>
);

const DownloadButton = () => {
  const dispatch = useDispatch();
  const [{ isPending, error }, setRequest] = useState({});
  const download = () => {
    setRequest({ isPending: true });
    dispatch(shareAccountData()).then(
      () => setRequest({}),
      reason => setRequest({ error: reason }),
    );
  };
  return (
    <>
      {error && <InlineMessage message={getErrorMessage(error)} />}
      <Button
        icon={Download}
        label="Download my data"
        isLoading={isPending}
        onPress={download}
      />
    </>
  );
};

const YourDataScreen = ({ navigation }) => {
  const user = useSelector(selectUser);
  const query = useDataSummary();
  return (
    <Screen
      scroll
      title="Your data"
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <QueryState query={query} skeleton={<DataCardSkeletons />}>
        {summary => (
          <>
            <DataCards rowsBySection={describeAccountData(user, summary)} />
            <DownloadButton />
            {user.role === 'buyer' && (
              <Button
                variant="text"
                size="small"
                color={colors.danger}
                label="Delete my account"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
  skeletonLine: { marginVertical: spacing.sm },
});

export default YourDataScreen;
