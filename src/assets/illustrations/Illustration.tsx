import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';
import {useColors} from '../../theme';
import {
  BellShape,
  CameraShape,
  CloudShape,
  DocumentShape,
  KeyShape,
  MagnifierShape,
  ParcelShape,
} from './shapes';

const MARKS = {
  check: {path: 'm-7 0 5 5 9-10', color: 'success-fill'},
  alert: {path: 'M0-7v7m0 7v.1', color: 'danger-fill'},
  cross: {path: 'm-5-5 10 10m0-10L-5 5', color: 'warning-fill'},
  plus: {path: 'M0-7V7M-7 0H7', color: 'success-fill'},
} as const;

const ILLUSTRATIONS = {
  parcel: {Shape: ParcelShape, mark: MARKS.check},
  search: {Shape: MagnifierShape, mark: MARKS.cross},
  inbox: {Shape: BellShape, mark: MARKS.check},
  offline: {Shape: CloudShape, mark: MARKS.cross},
  error: {Shape: ParcelShape, mark: MARKS.alert},
  limit: {Shape: ParcelShape, mark: MARKS.cross},
  camera: {Shape: CameraShape, mark: MARKS.cross},
  emptyDocument: {Shape: DocumentShape, mark: MARKS.cross},
  key: {Shape: KeyShape, mark: MARKS.plus},
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({name, size = 160}: {name: IllustrationName; size?: number}) {
  const colors = useColors();
  const {Shape, mark} = ILLUSTRATIONS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160" aria-hidden>
      <Circle cx={80} cy={80} r={80} fill={colors['accent-tint']} />
      <Ellipse cx={80} cy={134} rx={50} ry={8} fill={colors.primary} opacity={0.16} />
      <Shape />
      <G transform="translate(130 41)">
        <Circle r={18} fill={colors[mark.color]} stroke={colors.background} strokeWidth={4} />
        <Path
          d={mark.path}
          fill="none"
          stroke={colors['on-fill']}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
