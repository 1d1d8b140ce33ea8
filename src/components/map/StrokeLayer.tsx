/* eslint-disable react-hooks/refs -- a gesture builder stores its callbacks and never calls them during render */
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapStyles';
import { useTheme } from '@/contexts/theme';
import type { ScreenPoint } from '@/domain/map/viewport';

const LINE_WIDTH = 3;
const MIN_BUFFER_WIDTH = 14;

interface StrokeLayerProps {
  /** The width of the corridor on screen. */
  bufferWidth: number;
  /** Receives one point for a tap. */
  onStroke(stroke: ScreenPoint[]): void;
  onPinch(): void;
}

/** Covers the map, takes its touches, and draws the stroke under the finger. */
export function StrokeLayer({ bufferWidth, onStroke, onPinch }: StrokeLayerProps): ReactNode {
  const colors = MAP_COLORS[useTheme().scheme];
  // Gesture events can arrive faster than renders, so the complete stroke is kept outside the state.
  const strokeRef = useRef<ScreenPoint[]>([]);
  const [svgPoints, setSvgPoints] = useState('');

  function setStroke(points: ScreenPoint[]): void {
    strokeRef.current = points;
    setSvgPoints(points.map(({ x, y }) => `${x},${y}`).join(' '));
  }

  const swipe = Gesture.Pan()
    .withTestId('draw-swipe')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => setStroke([{ x, y }]))
    .onUpdate(({ x, y }) => setStroke([...strokeRef.current, { x, y }]))
    .onEnd((_, isCompleted) => isCompleted && onStroke(strokeRef.current))
    .onFinalize(() => setStroke([]));
  const tap = Gesture.Tap()
    .withTestId('draw-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isCompleted) => isCompleted && onStroke([{ x, y }]));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onPinch());
  const lineProps = {
    points: svgPoints,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap, pinch)}>
      <View collapsable={false} className="absolute inset-0">
        {svgPoints !== '' && (
          <Svg width="100%" height="100%" pointerEvents="none">
            <Polyline
              {...lineProps}
              stroke={colors.corridorFill}
              strokeWidth={Math.max(bufferWidth, MIN_BUFFER_WIDTH)}
            />
            <Polyline {...lineProps} stroke={colors.track} strokeWidth={LINE_WIDTH} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
