import type {Ref} from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import type {ParcelDetail} from '../../../services/generatedApi';
import {FONTS} from '../../../theme';
import {fitFontSize, splitLines} from '../fitFontSize';

/** One unit is one dot of the narrowest thermal printer. */
export const STICKER_SIZE = {width: 384, height: 492};

const QR_SIZE = 204;
const MAX_CITY_LINE_LENGTH = 14;

interface FittedTextProps {
  text: string;
  x: number;
  y: number;
  maxWidth: number;
  maxFontSize: number;
  weight?: keyof typeof FONTS;
  anchor?: 'start' | 'middle' | 'end';
}

function FittedText({text, x, y, maxWidth, maxFontSize, weight = 'bold', anchor}: FittedTextProps) {
  return (
    <Text
      x={x}
      y={y}
      fill="black"
      fontFamily={`${FONTS[weight]}, sans-serif`}
      fontSize={fitFontSize(text, maxWidth, maxFontSize)}
      textAnchor={anchor}>
      {text}
    </Text>
  );
}

interface StickerArtworkProps {
  ref: Ref<Svg>;
  parcel: ParcelDetail;
  handle: string;
  width: number;
}

/**
 * One SVG in pure black and white, because the export captures a single SVG and thermal printers
 * have no grey. Its captions are in both languages, for whoever handles the parcel.
 */
export function StickerArtwork({ref, parcel, handle, width}: StickerArtworkProps) {
  const cityLines = splitLines(parcel.destinationCity, MAX_CITY_LINE_LENGTH);
  const isCityWrapped = cityLines.length > 1;
  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * STICKER_SIZE.height) / STICKER_SIZE.width}
      viewBox={`0 0 ${STICKER_SIZE.width} ${STICKER_SIZE.height}`}>
      <Rect {...STICKER_SIZE} fill="white" />
      <G fill="none" stroke="black" strokeWidth={2}>
        <Rect x={5} y={5} width={374} height={482} rx={10} />
        <Path d="M5 59H379M5 407H379M205 407V487" />
      </G>
      <FittedText text="Kabidhi" x={22} y={40} maxWidth={100} maxFontSize={21} weight="extrabold" />
      <FittedText
        text={`@${handle}`}
        x={362}
        y={38}
        maxWidth={250}
        maxFontSize={16}
        weight="semibold"
        anchor="end"
      />
      <FittedText
        text={parcel.code}
        x={192}
        y={130}
        maxWidth={346}
        maxFontSize={58}
        weight="extrabold"
        anchor="middle"
      />
      <G transform={`translate(${(STICKER_SIZE.width - QR_SIZE) / 2} 158)`}>
        <QRCode value={parcel.publicUrl} size={QR_SIZE} ecl="M" />
      </G>
      <FittedText
        text={parcel.publicUrl.replace(/^https?:\/\//, '')}
        x={192}
        y={395}
        maxWidth={346}
        maxFontSize={14}
        weight="semibold"
        anchor="middle"
      />
      <FittedText text="KWENDA / TO" x={22} y={432} maxWidth={170} maxFontSize={12} />
      {cityLines.map((line, index) => (
        <FittedText
          key={index}
          text={line}
          x={22}
          y={isCityWrapped ? 454 + index * 20 : 465}
          maxWidth={174}
          maxFontSize={isCityWrapped ? 17 : 23}
        />
      ))}
      <FittedText text="MNUNUZI / BUYER" x={220} y={432} maxWidth={150} maxFontSize={12} />
      <FittedText text={parcel.buyerPhoneMasked} x={220} y={465} maxWidth={150} maxFontSize={21} />
    </Svg>
  );
}
