import {View} from 'react-native';
import {Card, CustodyChain, Text} from '../../../components';
import {StatusBadge} from '../../parcels/components/StatusBadge';
import {getCustodyNodes} from '../custodyNodes';
import {describeParcelState} from '../parcelState';
import type {PartialParcel} from '../types';

export function StateCard({parcel}: {parcel: PartialParcel}) {
  const {headline, subline} = describeParcelState(parcel);
  return (
    <Card>
      <StatusBadge parcel={parcel} />
      <View className="mb-4 mt-2">
        <Text role="heading" variant="heading">
          {headline}
        </Text>
        <Text color={parcel.attentionReason === 'past_eta' ? 'warning' : 'secondary'}>
          {subline}
        </Text>
      </View>
      <CustodyChain nodes={getCustodyNodes(parcel)} />
    </Card>
  );
}
