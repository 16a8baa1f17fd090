import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useColors} from '../../theme';
import {Icon} from '../Icon';
import type {CustodyLinkState} from './types';

const LINES = {
  confirmed: {color: 'primary', width: 3, dashes: undefined},
  pending: {color: 'outline', width: 2, dashes: '5 4'},
  broken: {color: 'danger', width: 2, dashes: '5 4'},
} as const;

const MARKERS = {
  confirmed: {icon: 'shield-checkmark', color: 'success', className: 'bg-success-tint'},
  pending: undefined,
  broken: {icon: 'close', color: 'danger', className: 'bg-danger-tint'},
} as const;

const HORIZONTAL_ENDPOINTS = {x1: '0%', x2: '100%', y1: '50%', y2: '50%'};
const VERTICAL_ENDPOINTS = {x1: '50%', x2: '50%', y1: '0%', y2: '100%'};

/** Fills its parent with the line and marker of one handover. */
export function CustodyLink({
  state,
  isVertical = false,
}: {
  state: CustodyLinkState;
  isVertical?: boolean;
}) {
  const colors = useColors();
  const line = LINES[state];
  const marker = MARKERS[state];
  return (
    <View aria-hidden className="flex-1 items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Line
            {...(isVertical ? VERTICAL_ENDPOINTS : HORIZONTAL_ENDPOINTS)}
            stroke={colors[line.color]}
            strokeWidth={line.width}
            strokeDasharray={line.dashes}
          />
        </Svg>
      </View>
      {marker && (
        <View className={`rounded-full bg-card ${isVertical ? '' : 'p-0.5'}`}>
          <View className={`h-5 w-5 items-center justify-center rounded-full ${marker.className}`}>
            <Icon name={marker.icon} size={13} color={marker.color} />
          </View>
        </View>
      )}
    </View>
  );
}
