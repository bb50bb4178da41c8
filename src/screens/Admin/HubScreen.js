import { InlineMessage, QueryState, Wordmark } from '../../components/common';
import HubLinks from '../../components/hub/HubLinks';
import HubSkeleton from '../../components/hub/HubSkeleton';
import OrderCountTiles from '../../components/hub/OrderCountTiles';
import SetupChecklist from '../../components/hub/SetupChecklist';
import WaitingOrders from '../../components/hub/WaitingOrders';
import Screen from '../../components/layout/Screen';
import NotificationBell from '../../components/notifications/NotificationBell';
import {
  describeUnpricedPurities,
  isFirstDay,
  listSetupSteps,
} from '../../features/hub/describeOverview';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';

const HubScreen = ({ navigation }) => {
  const query = useCachedQuery(api.endpoints.getOverview, undefined, {
    isPinned: true,
  });

  return (
    <Screen
      scroll
      title={<Wordmark />}
      right={<NotificationBell />}
      barContent={<OrderCountTiles orderCounts={query.data?.orderCounts} />}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <QueryState query={query} skeleton={<HubSkeleton />}>
        {overview => (
          <>
            {overview.unpricedPurities.length > 0 && (
              <InlineMessage
                tone="warning"
                message={describeUnpricedPurities(overview.unpricedPurities)}
                actionLabel="Set rates"
                onAction={() => navigation.navigate('AdminRates')}
              />
            )}
            {isFirstDay(overview) ? (
              <SetupChecklist steps={listSetupSteps(overview)} />
            ) : (
              <WaitingOrders orders={overview.waitingOrders} />
            )}
            <HubLinks overview={overview} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default HubScreen;
