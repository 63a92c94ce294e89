import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { artworkColors, darkTheme } from '@/constants/theme';

const LIGHTS = [
  { id: 'warm-light', color: artworkColors.amber, cx: 20, cy: 66, r: 52 },
  { id: 'cool-light', color: artworkColors.indigo, cx: 84, cy: 122, r: 70 },
];

/** An out-of-focus room, shown where there is no camera. */
export function CameraScene() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {LIGHTS.map(({ id, color }) => (
          <RadialGradient key={id} id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={100} height={200} fill={darkTheme.colors.muted} />
      {LIGHTS.map(({ id, cx, cy, r }) => (
        <Circle key={id} cx={cx} cy={cy} r={r} fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}
