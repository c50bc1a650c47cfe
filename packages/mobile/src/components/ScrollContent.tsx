// A screen's scrolling column. When the keyboard shrinks it, it scrolls the
// focused text field back into view.
import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { FocusedFieldContext } from '../context/FocusedFieldContext';
import { CONTENT_COLUMN, SPACE } from '../theme/metrics';

interface ScrollContentProps {
  children: ReactNode;
}

export default function ScrollContent({ children }: ScrollContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField() {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + SPACE.sm - viewportRef.current.height;
        if (viewportRef.current.offset < minOffset) {
          scrollViewRef.current?.scrollTo({ y: minOffset });
        }
      }
    );
  }

  function setFocusedField(field: View | null) {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
});
