import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '@/lib/theme';

import { Icon, ListRow, type ListRowProps } from '../ui';

interface ChoiceProps extends Omit<ListRowProps, 'onPress'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function ChoiceRow({ checked, onChange, ...row }: ChoiceProps): ReactNode {
  return <ListRow {...row} aria-checked={checked} onPress={() => onChange(!checked)} />;
}

/** The drawing alone, for a control that has the checkbox role itself. */
export const CheckMark = memo(function CheckMark({
  checked,
}: {
  checked: boolean | 'mixed';
}): ReactNode {
  return (
    <View style={[styles.box, checked && styles.on]}>
      {checked && <Icon glyph={checked === 'mixed' ? Minus : Check} size={14} color="onNavy" />}
    </View>
  );
});

export function CheckRow(props: ChoiceProps): ReactNode {
  return <ChoiceRow {...props} role="checkbox" accessory={<CheckMark checked={props.checked} />} />;
}

export function RadioRow(props: ChoiceProps): ReactNode {
  const dot = <View style={[styles.box, styles.ring, props.checked && styles.dot]} />;
  return <ChoiceRow {...props} role="radio" accessory={dot} />;
}

/** The whole row is the switch, which makes it one large target and one stop for a screen reader. */
export function SwitchRow(props: ChoiceProps): ReactNode {
  const track = (
    <View style={[styles.track, props.checked && [styles.on, styles.trackOn]]}>
      <View style={[styles.thumb, props.checked && styles.thumbOn]} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" accessory={track} />;
}

/** A radio drawn as a card, for the main choice of a screen. */
export function RadioCard(props: ChoiceProps): ReactNode {
  return (
    <ChoiceRow
      {...props}
      role="radio"
      feedback={props.checked ? 'fade' : 'tint'}
      accessory={props.checked && <Icon glyph={CircleCheck} />}
      style={[styles.card, props.checked && styles.cardOn]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.navy,
    borderRadius: radius.input,
  },
  on: { backgroundColor: colors.navy, borderColor: colors.navy },
  ring: { borderRadius: radius.panel },
  dot: { borderWidth: 6 },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    padding: 3,
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: radius.panel,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: radius.panel, backgroundColor: colors.placeholder },
  thumbOn: { width: 20, height: 20, backgroundColor: colors.card },
  card: {
    minHeight: 60,
    marginHorizontal: 0,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  cardOn: { borderColor: colors.navy, backgroundColor: colors.selected },
});
