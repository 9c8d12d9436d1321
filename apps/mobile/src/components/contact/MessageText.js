import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

/** A subject or message, whose writing direction may differ from that of the app's language. */
export function MessageText({ style, ...textProps }) {
  return <AppText style={[styles.text, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { alignSelf: 'flex-start', writingDirection: 'auto' },
});
