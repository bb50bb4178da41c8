import Contact from 'lucide-react-native/icons/contact';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import PreferenceRows from '../../components/account/PreferenceRows';
import ProfileHeader from '../../components/account/ProfileHeader';
import SupplierCard from '../../components/account/SupplierCard';
import { Button, ListRow, RowGroup } from '../../components/common';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../constants';
import { useOpenPrivacyPage } from '../../features/account/useOpenPrivacyPage';
import { useSignOut } from '../../features/account/useSignOut';
import { selectUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';

const ProfileScreen = ({ navigation }) => {
  const user = useSelector(selectUser);
  const sessions = useCachedQuery(api.endpoints.listSessions);
  const openPrivacyPage = useOpenPrivacyPage();
  const { confirmSignOut, isSigningOut } = useSignOut();
  const isBuyer = user.role === 'buyer';

  return (
    <Screen
      scroll
      header={<ProfileHeader user={user} />}
      contentStyle={styles.content}
    >
      <RowGroup title="Account">
        <ListRow
          icon={Contact}
          title="Contact details"
          onPress={() => navigation.navigate('ContactDetails')}
        />
        <ListRow
          icon={KeyRound}
          title="Password"
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon={Smartphone}
          title="Signed-in devices"
          value={sessions.data?.length}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Your data"
          onPress={() => navigation.navigate('YourData')}
        />
        {isBuyer ? (
          <ListRow
            icon={FileText}
            title="Recent quotations"
            onPress={() => navigation.navigate('RecentQuotations')}
          />
        ) : (
          <ListRow
            icon={Store}
            title="Supplier details"
            onPress={() => navigation.navigate('AdminSupplier')}
          />
        )}
      </RowGroup>
      <PreferenceRows hasShowroomMode={isBuyer} />
      {isBuyer && <SupplierCard />}
      <Button
        variant="outline"
        icon={LogOut}
        label="Sign out"
        isLoading={isSigningOut}
        onPress={confirmSignOut}
      />
      <Button
        role="link"
        variant="text"
        size="small"
        label="Privacy"
        onPress={openPrivacyPage}
        style={styles.privacyLink}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  privacyLink: { alignSelf: 'center', marginTop: -spacing.md },
});

export default ProfileScreen;
