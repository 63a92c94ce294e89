import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

const CORNER_RADIUS = radius.sheet;
const CORNER_ARM_LENGTH = 22;
const STROKE_WIDTH = 4;
// ISO/IEC 7810 ID-1, the shape of a student card.
const CARD_ASPECT_RATIO = 1.586;

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function getCutoutPath({ left, top, right, bottom }: Bounds): string {
  const arc = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  return [
    `M${left} ${top + CORNER_RADIUS} ${arc} ${left + CORNER_RADIUS} ${top}`,
    `H${right - CORNER_RADIUS} ${arc} ${right} ${top + CORNER_RADIUS}`,
    `V${bottom - CORNER_RADIUS} ${arc} ${right - CORNER_RADIUS} ${bottom}`,
    `H${left + CORNER_RADIUS} ${arc} ${left} ${bottom - CORNER_RADIUS} Z`,
  ].join(' ');
}

/** `xSign` and `ySign` point from the corner at (`x`, `y`) towards the centre of the frame. */
function getCornerPath(x: number, y: number, xSign: 1 | -1, ySign: 1 | -1): string {
  const length = CORNER_RADIUS + CORNER_ARM_LENGTH;
  const sweepFlag = xSign === ySign ? 1 : 0;
  return [
    `M${x} ${y + ySign * length} V${y + ySign * CORNER_RADIUS}`,
    `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 ${sweepFlag} ${x + xSign * CORNER_RADIUS} ${y}`,
    `H${x + xSign * length}`,
  ].join(' ');
}

interface ScanFrameProps {
  isWide: boolean;
  isBusy: boolean;
}

/** A full-width band of the camera overlay, with a clear window marked by four corners. */
export function ScanFrame({ isWide, isBusy }: ScanFrameProps) {
  const { colors } = useTheme();
  const { width, height: windowHeight } = useWindowDimensions();
  const aspectRatio = isWide ? CARD_ASPECT_RATIO : 1;
  const maxFrameWidth = width * (isWide ? 0.84 : 0.68);
  const frameHeight = Math.round(Math.min(maxFrameWidth / aspectRatio, windowHeight / 3));
  const height = frameHeight + 2 * STROKE_WIDTH;
  const left = Math.round((width - frameHeight * aspectRatio) / 2);
  const right = width - left;
  const top = STROKE_WIDTH;
  const bottom = top + frameHeight;

  const cutoutPath = isBusy ? '' : getCutoutPath({ left, top, right, bottom });
  const cornersPath = [
    getCornerPath(left, top, 1, 1),
    getCornerPath(right, top, -1, 1),
    getCornerPath(right, bottom, -1, -1),
    getCornerPath(left, bottom, 1, -1),
  ].join(' ');

  return (
    <View>
      <Svg aria-hidden width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${cutoutPath}`}
          fill={colors.cameraOverlay}
          fillRule="evenodd"
        />
        <Path
          d={cornersPath}
          fill="none"
          stroke={colors.onCamera}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      {isBusy && (
        <ActivityIndicator
          aria-label="Checking the code"
          size="large"
          color={colors.onCamera}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
