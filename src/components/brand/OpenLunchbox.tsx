import { useId } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { BrandGradient } from './BrandGradient';

const { white, indigo, amber, amberLight, amberDark, orange, red, pink, green, greenDark } =
  artworkColors;

/** Drawn in the coordinates of `WelcomeIllustration`. */
export function OpenLunchbox() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <BrandGradient id={gradientId} />
      {/* Lid */}
      <G transform="translate(156 62) rotate(-11)">
        <Path
          d="M-25-14v-8a15 15 0 0 1 15-15h20a15 15 0 0 1 15 15v8"
          stroke={colors.accent}
          strokeWidth={10}
        />
        <Path
          d="M-58-17H58A25 25 0 0 1 83 8v3a6 6 0 0 1-6 6H-77a6 6 0 0 1-6-6V8a25 25 0 0 1 25-25z"
          fill={amber}
        />
        <Path d="M-70 5a14 14 0 0 1 13-11h18M-28-6h3" stroke={amberLight} strokeWidth={4.5} />
      </G>
      {/* Carrot */}
      <G transform="translate(212 132) rotate(16)">
        <Path d="M0-20v-22M0-20l-11-16M0-20l11-16" stroke={green} strokeWidth={7} />
        <Path d="M-13-12a11 11 0 0 1 11-12h4a11 11 0 0 1 11 12L7 40H-7z" fill={orange} />
        <Path d="M3-9h7M2 3h7" stroke={amberLight} strokeWidth={3} />
      </G>
      {/* Sandwich */}
      <G transform="translate(122 134) rotate(-12)">
        <Path d="M20-32a9 9 0 0 1 15 9a9 9 0 0 1 2 16a9 9 0 0 1 0 16v20H0z" fill={green} />
        <Path
          d="M-26 34v-42c-11-8-5-25 11-25h24c16 0 22 17 11 25v42z"
          fill={amberLight}
          stroke={amberDark}
          strokeWidth={6}
        />
        <Path d="M-12-16h1M5-10h1M-8 0h1" stroke={amber} strokeWidth={4} />
      </G>
      {/* Apple */}
      <G transform="translate(176 138) rotate(6)">
        <Path d="M0-18q0-9-4-14" stroke={amberDark} strokeWidth={4} />
        <Path d="M1-26c0-9 7-13 16-12c0 9-7 13-16 12z" fill={greenDark} />
        <Path d="M0-19c13-8 27 0 27 17S14 28 0 28S-27 15-27-2S-13-27 0-19z" fill={red} />
        <Path d="M-18-3q0-8 6-10" stroke={pink} strokeWidth={4} />
      </G>
      {/* Box and face */}
      <Path
        d="M84 154h152v48a36 36 0 0 1-36 36h-80a36 36 0 0 1-36-36z"
        fill={`url(#${gradientId})`}
      />
      <Rect x={78} y={147} width={164} height={14} rx={7} fill={indigo} />
      <Path d="M131 182v8M189 182v8" stroke={white} strokeWidth={12} />
      <Path d="M144 203a19 19 0 0 0 32 0" stroke={white} strokeWidth={8} />
      <G fill={pink} opacity={0.75}>
        <Ellipse cx={114} cy={205} rx={9} ry={6} />
        <Ellipse cx={206} cy={205} rx={9} ry={6} />
      </G>
    </G>
  );
}
