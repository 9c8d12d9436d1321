import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Mounts every page, as the native pager does, and displays the one at `pageIndex`. */
export function FakePager({ pageIndex, style, children }) {
  return (
    <View style={style}>
      {Children.toArray(children).map((page, index) => (
        <View key={page.key} style={index === pageIndex ? styles.currentPage : styles.hiddenPage}>
          {page}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  currentPage: { flex: 1 },
  hiddenPage: { display: 'none' },
});
