import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

import type { SegmentsProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs for the sections of a detail screen. Place it last in the `header` of a `Screen`. */
export function TabStrip<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isNarrow = useIsNarrowScreen();
  const selectedIndex = options.findIndex((option) => option.value === value);
  // Scrolling in proportion to the index keeps the selected tab in view without measuring each tab.
  const scrollOffset = (Math.max(contentWidth - viewportWidth, 0) * selectedIndex) / Math.max(options.length - 1, 1);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.tab}
        >
          <Text
            variant={isNarrow ? 'caption' : 'body'}
            weight={index === selectedIndex ? 'semibold' : 'medium'}
            color={index === selectedIndex ? 'text' : 'secondary'}
          >
            {option.label}
          </Text>
          {index === selectedIndex && <View style={[styles.underline, { backgroundColor: colors.brand }]} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
  underline: { position: 'absolute', bottom: 0, left: 4, right: 4, height: 3, borderRadius: 2 },
});
