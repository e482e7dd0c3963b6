import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

interface ScrollableRowProps extends Pick<ScrollViewProps, 'role' | 'style' | 'contentContainerStyle'> {
  /** The child that stays in view. */
  activeIndex: number;
  children: ReactNode[];
}

/** A full-width row that scrolls sideways when `children` overflow it, so that large text is never truncated. */
export function ScrollableRow({ activeIndex, style, contentContainerStyle, role, children }: ScrollableRowProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // Scrolling in proportion to activeIndex keeps that child in view without measuring each child.
  const scrollOffset = (Math.max(contentWidth - viewportWidth, 0) * activeIndex) / Math.max(children.length - 1, 1);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role={role}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={[styles.viewport, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ viewport: { flexGrow: 0 }, content: { flexGrow: 1 } });
