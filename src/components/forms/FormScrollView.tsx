import {noop} from 'es-toolkit';
import React, {createContext, useCallback, useRef, useState} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {CARD_GAP} from '../../theme/metrics';
import ScrollContent from '../layout/ScrollContent';
import {computeRevealOffset} from './revealOffset';

/** Scrolls a field into view. Its identity changes when the keyboard resizes the form. */
export const RevealFieldContext =
  createContext<(field: View | null) => void>(noop);

const FormScrollView: React.FC<React.PropsWithChildren> = ({children}) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealField = useCallback(
    (field: View | null) => {
      if (!field || !contentRef.current || viewportHeight === 0) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = {top: scrollOffsetRef.current, height: viewportHeight};
        scrollViewRef.current?.scrollTo({
          y: computeRevealOffset({top, height}, viewport),
          animated: false,
        });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollContent
      ref={scrollViewRef}
      // iOS would clamp scrollTo to the height before the keyboard animation.
      scrollToOverflowEnabled
      scrollEventThrottle={16}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  content: {gap: CARD_GAP},
});

export default FormScrollView;
