import Svg, { Circle, Rect } from 'react-native-svg';
import { brandPalette } from '../../styles/palettes';

export function Logo() {
  const tile = { width: 26, height: 26, rx: 6.5, fill: brandPalette.text };
  return (
    <Svg width={56} height={56} aria-hidden>
      <Rect {...tile} />
      <Rect {...tile} y={30} />
      <Rect {...tile} x={30} y={30} />
      <Circle cx={43} cy={13} r={13} fill={brandPalette.attention} />
    </Svg>
  );
}
