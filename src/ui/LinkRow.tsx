import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  /** Shown in place of the chevron, as part of the row. */
  detail?: ReactNode;
  /** A control of its own beside the row, in place of the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

export function LinkRow({
  label,
  caption,
  icon,
  detail,
  action,
  onPress,
}: LinkRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.row, styles.link]}>
        {icon && <Icon icon={icon} />}
        <View style={styles.content}>
          <RowLabel label={label} caption={caption} />
          {detail}
        </View>
        {!detail && !action && <Icon icon={ChevronRight} color="textMuted" size={20} />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, minHeight: 54, gap: SPACING.md, paddingVertical: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
