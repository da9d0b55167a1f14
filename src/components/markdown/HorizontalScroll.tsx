import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/** Fills the available width and scrolls when its content is wider. A keyboard can focus it. */
export function HorizontalScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}
