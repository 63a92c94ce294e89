import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { OpenLunchbox } from './OpenLunchbox';

const VIEW_BOX_WIDTH = 320;
const VIEW_BOX_HEIGHT = 264;
const { white, outline, indigo, amber, amberLight, pink, green, greenDark } = artworkColors;

interface WelcomeIllustrationProps {
  width?: number;
}

export function WelcomeIllustration({ width = 280 }: WelcomeIllustrationProps) {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Circle cx={160} cy={136} r={124} fill={isDark ? colors.surface : colors.accentTint} />
        <Ellipse cx={160} cy={240} rx={58} ry={7} fill={colors.overlay} opacity={0.2} />
        <OpenLunchbox />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {/* Entry code */}
          <G transform="translate(38 148) rotate(-12)">
            <Rect
              x={-27}
              y={-27}
              width={54}
              height={54}
              rx={13}
              fill={white}
              stroke={indigo}
              strokeWidth={2.5}
            />
            <Path
              d="M-15-15h11v11h-11zM4-15h11v11H4zM-15 4h11v11h-11zM4 4h4v5M15 4v1M4 15h1M11 15h4v-3"
              stroke={outline}
              strokeWidth={3.5}
            />
            <Circle cx={23} cy={-25} r={11} fill={greenDark} />
            <Path d="M18-25l4 4l6-7" stroke={white} strokeWidth={3} />
          </G>
          {/* Voucher */}
          <G transform="translate(279 96) rotate(18)">
            <Path
              d="M-25-20h50a7 7 0 0 1 7 7v7a6 6 0 0 0 0 12v7a7 7 0 0 1-7 7h-50a7 7 0 0 1-7-7V6a6 6 0 0 0 0-12v-7a7 7 0 0 1 7-7z"
              fill={green}
            />
            <Path d="M14-13v4M14-2v4M14 9v4" stroke={white} strokeWidth={2.5} />
            <Path d="M-17-5H4M-17 5h12" stroke={outline} strokeWidth={4} />
          </G>
          {/* Rand coin */}
          <G transform="translate(272 186) rotate(12)">
            <Circle r={21} fill={amber} />
            <Circle r={16} stroke={amberLight} strokeWidth={2} />
            <Path d="M-5 8V-8h6a4.5 4.5 0 0 1 0 9h-6M1 1l5 7" stroke={outline} strokeWidth={3.5} />
          </G>
        </G>
        {/* Sparkles */}
        <Path d="M40 56q2 11 13 13q-11 2-13 13q-2-11-13-13q11-2 13-13z" fill={indigo} />
        <Path d="M258 20q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z" fill={pink} />
        <Path d="M50 210q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8z" fill={amber} />
        <Circle cx={302} cy={148} r={4} fill={indigo} />
        <Circle cx={66} cy={32} r={3.5} fill={green} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
