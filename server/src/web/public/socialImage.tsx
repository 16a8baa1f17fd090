import {renderToString} from 'preact-render-to-string';
import sharp from 'sharp';
import {Icon, type IconName} from '../components/Icon.tsx';
import {Logo} from '../components/Logo.tsx';

export const SOCIAL_IMAGE = {path: '/social-preview.png', width: 1200, height: 630};

const CHAIN_Y = 440;

function ChainCircle(props: {
  x: number;
  radius: number;
  icon: IconName;
  fill: string;
  color: string;
}) {
  const {x, radius, icon, fill, color} = props;
  return (
    <>
      <circle cx={x} cy={CHAIN_Y} r={radius} fill={fill} stroke="#1e1b4b" strokeWidth={10} />
      <svg
        x={x - radius / 2}
        y={CHAIN_Y - radius / 2}
        width={radius}
        height={radius}
        style={{color}}>
        <Icon name={icon} />
      </svg>
    </>
  );
}

/** Has no text, because a server may have no fonts. Chat apps crop it to its central square. */
export function renderSocialImage(): Promise<Buffer> {
  const {width, height} = SOCIAL_IMAGE;
  const node = {radius: 60, fill: '#5b54ec', color: '#fff'};
  const link = {radius: 30, fill: '#d1fae5', color: '#047857', icon: 'shield-checkmark'} as const;
  const svg = renderToString(
    <svg xmlns="http://www.w3.org/2000/svg" width={width} height={height}>
      <rect width={width} height={height} fill="#1e1b4b" />
      <svg x={500} y={110} width={200} height={200}>
        <Logo />
      </svg>
      <path d={`M365 ${CHAIN_Y}H835`} stroke="#a5b4fc" strokeWidth={8} />
      <ChainCircle {...node} x={365} icon="storefront" />
      <ChainCircle {...link} x={482} />
      <ChainCircle {...node} x={600} icon="bus" />
      <ChainCircle {...link} x={718} />
      <ChainCircle {...node} x={835} icon="person" />
    </svg>,
  );
  return sharp(Buffer.from(svg)).png().toBuffer();
}
