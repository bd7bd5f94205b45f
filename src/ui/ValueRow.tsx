import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Row label={label}>
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: 'right' },
});
