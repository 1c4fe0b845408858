import {Canvas} from '@shopify/react-native-skia';
import React, {useState} from 'react';
import {
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Size} from './geometry';

interface ChartCanvasProps {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => React.ReactNode;
}

/** Hidden from screen readers: each chart also shows its figures as text. */
const ChartCanvas: React.FC<ChartCanvasProps> = ({style, children}) => {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    setSize(width > 0 ? {width, height} : null);
  };

  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={style}
      onLayout={handleLayout}>
      {size && (
        <Canvas colorSpace="srgb" style={size}>
          {children(size)}
        </Canvas>
      )}
    </View>
  );
};

export default ChartCanvas;
