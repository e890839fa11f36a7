import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TEXT } from '../../../constants/text';

function describe({ entries, isSearch, isClose }, total) {
  if (isClose) {
    return TEXT.list.closeMatches(entries.length);
  }
  return isSearch
    ? TEXT.list.matches(entries.length, total)
    : TEXT.customers(total);
}

export function ResultCount({ results, total }) {
  return (
    <AppText
      testID="result-count"
      aria-live="polite"
      variant="label"
      tone="softInk"
      style={styles.count}
    >
      {describe(results, total)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: 4, marginBottom: 8, marginLeft: 2 },
});
