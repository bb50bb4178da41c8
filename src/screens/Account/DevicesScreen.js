import Smartphone from 'lucide-react-native/icons/smartphone';
import partition from 'lodash/partition';
import {
  Button,
  ListRow,
  QueryState,
  RowGroup,
  SkeletonRows,
  Text,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { useDeviceSignOut } from '../../features/account/useDeviceSignOut';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';
import { formatDate, formatRelativeTime } from '../../utils/format';

const DeviceGroups = ({ devices }) => {
  const [[currentDevice], otherDevices] = partition(devices, 'isCurrent');
  const { signOutDevice, signOutOthers, pendingDeviceId, isSigningOutOthers } =
    useDeviceSignOut();
  return (
    <>
      <RowGroup title="This device">
        <ListRow
          icon={Smartphone}
          title={currentDevice.deviceName}
          subtitle={`Signed in on ${formatDate(currentDevice.createdAt)}`}
        />
      </RowGroup>
      {otherDevices.length === 0 ? (
        <Text variant="caption">You are not signed in anywhere else.</Text>
      ) : (
        <>
          <RowGroup title="Other devices">
            {otherDevices.map(device => (
              <ListRow
                key={device.id}
                icon={Smartphone}
                title={device.deviceName}
                subtitle={`Last used: ${formatRelativeTime(device.lastSeenAt)}`}
                right={
                  <Button
                    variant="text"
                    size="small"
                    label="Sign out"
                    accessibilityLabel={`Sign out ${device.deviceName}`}
                    isLoading={device.id === pendingDeviceId}
                    onPress={() => signOutDevice(device)}
                  />
                }
              />
            ))}
          </RowGroup>
          <Button
            variant="outline"
            label="Sign out all other devices"
            isLoading={isSigningOutOthers}
            onPress={signOutOthers}
          />
          <Text variant="caption" align="center">
            Unknown device? Change your password too.
          </Text>
        </>
      )}
    </>
  );
};

const DevicesScreen = () => {
  const query = useCachedQuery(api.endpoints.listSessions, undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen
      scroll
      title="Signed-in devices"
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} thumbnailSize={36} />}
      >
        {devices => <DeviceGroups devices={devices} />}
      </QueryState>
    </Screen>
  );
};

export default DevicesScreen;
