import {View} from 'react-native';
import {Icon} from '../Icon';
import type {CustodyNode} from './types';

const PARTY_ICONS = {seller: 'storefront', carrier: 'bus', buyer: 'person'} as const;

const APPEARANCES = {
  confirmed: {className: 'bg-primary', color: 'on-fill'},
  pending: {className: 'bg-muted', color: 'secondary'},
  broken: {className: 'bg-danger-tint', color: 'danger'},
  damaged: {className: 'bg-warning-tint', color: 'warning'},
} as const;

export function NodeCircle({node}: {node: CustodyNode}) {
  const {className, color} = APPEARANCES[node.isDamaged ? 'damaged' : node.state];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
      <Icon name={PARTY_ICONS[node.party]} color={color} />
    </View>
  );
}
