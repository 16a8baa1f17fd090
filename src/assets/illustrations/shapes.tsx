import {Circle, G, Path, Rect} from 'react-native-svg';

// Illustrations keep the same indigo ramp in both colour schemes.
const LIGHT = '#C7D2FE';
const MEDIUM = '#818CF8';
const DARK = '#4F46E5';
const PAPER = '#F5F7FF';

export function ParcelShape() {
  return (
    <G>
      <Path d="m80 38 46 22-46 22-46-22z" fill={LIGHT} />
      <Path d="m34 60 46 22v51l-46-22z" fill={MEDIUM} />
      <Path d="M126 60 80 82v51l46-22z" fill={DARK} />
      <Path d="m52 51.4 12-5.8 46 22v15l-12 5.8v-15z" fill={PAPER} />
      <Path d="m42 91 20 9.6v14L42 105z" fill={PAPER} />
    </G>
  );
}

export function BellShape() {
  return (
    <G>
      <Circle cx={80} cy={116} r={12} fill={DARK} />
      <Circle cx={80} cy={38} r={6} fill={DARK} />
      <Path
        d="M80 39c-19 0-31 14-31 32v16c0 7-9 13-9 20 0 4 3 6 7 6h66c4 0 7-2 7-6 0-7-9-13-9-20V71c0-18-12-32-31-32z"
        fill={MEDIUM}
      />
      <Path
        d="M80 39c19 0 31 14 31 32v16c0 7 9 13 9 20 0 4-3 6-7 6H92c6-18 10-62-12-74z"
        fill={DARK}
      />
      <Path
        d="M60 72c0-9 4-16 11-20"
        fill="none"
        stroke={PAPER}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

export function CloudShape() {
  return (
    <G>
      <Path d="M48 116a23 23 0 0 1-3-45.8A33 33 0 0 1 109 68a24 24 0 0 1 2 48z" fill={MEDIUM} />
      <Path d="M109 68a24 24 0 0 1 2 48H70c22-6 39-24 39-48z" fill={DARK} />
      <Path
        d="M57 74c2-9 8-15 17-17"
        fill="none"
        stroke={PAPER}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

export function MagnifierShape() {
  return (
    <G>
      <Path d="m98 98 22 24" stroke={MEDIUM} strokeWidth={15} strokeLinecap="round" />
      <Circle cx={72} cy={72} r={34} fill={PAPER} stroke={DARK} strokeWidth={10} />
      <Path d="m72 53 18 9-18 9-18-9z" fill={LIGHT} />
      <Path d="m54 62 18 9v20l-18-9z" fill={MEDIUM} />
      <Path d="m90 62-18 9v20l18-9z" fill={DARK} />
    </G>
  );
}

export function CameraShape() {
  return (
    <G>
      <Path d="m58 58 6-13h32l6 13z" fill={MEDIUM} />
      <Rect x={32} y={55} width={96} height={68} rx={14} fill={DARK} />
      <Circle cx={80} cy={89} r={23} fill={PAPER} />
      <Circle cx={80} cy={89} r={15} fill={MEDIUM} />
      <Circle cx={75} cy={84} r={4} fill={PAPER} />
      <Rect x={41} y={64} width={12} height={7} rx={3.5} fill={LIGHT} />
    </G>
  );
}

export function DocumentShape() {
  return (
    <G>
      <Rect x={52} y={40} width={68} height={88} rx={10} fill={DARK} />
      <Rect x={42} y={32} width={68} height={88} rx={10} fill={LIGHT} />
      <Rect x={53} y={46} width={28} height={9} rx={4.5} fill={DARK} />
      <Path
        d="M56 70h40M56 85h40M56 100h24"
        stroke={MEDIUM}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

export function KeyShape() {
  return (
    <G>
      <Path
        d="m76 80 42 42m-9-9-11 11m-3-25-9 9"
        fill="none"
        stroke={MEDIUM}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Circle cx={62} cy={66} r={28} fill={DARK} />
      <Circle cx={56} cy={60} r={9} fill={PAPER} />
    </G>
  );
}
