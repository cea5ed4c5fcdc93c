import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '@/components/ui';
import { colors, sizes, space } from '@/lib/theme';

import { LineHeading } from '../components/LineHeading';
import { LineSections, type OpenSheet } from '../components/LineSections';
import { StatusButton } from '../components/StatusButton';
import { useStrings } from '../locales';
import { useOpenLine } from '../store';

interface LineDetailPanelProps {
  lineId: string;
  onClose: () => void;
}

function LinePanel({ lineId, onClose }: LineDetailPanelProps): ReactNode {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const loadable = useOpenLine(lineId);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const open = loadable.data;

  const actions = (
    <Row style={styles.actions}>
      {open && (
        <IconButton
          icon={History}
          size={20}
          label={t('history.title')}
          onPress={() => setSheet('history')}
        />
      )}
      <IconButton icon={X} label={t('closePanel')} onPress={onClose} />
    </Row>
  );

  return (
    <View
      role="complementary"
      aria-label={t('title')}
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.heading}>
        {open ? <LineHeading line={open.line} book={open.book} actions={actions} /> : actions}
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <LineSections from={loadable} sheet={sheet} onSheet={setSheet} />
      </ScrollView>
      {open && (
        <View style={styles.footer}>
          <StatusButton line={open.line} onEdit={setSheet} />
        </View>
      )}
    </View>
  );
}

/** Number detail beside the table. Keyed, so that nothing typed for one line is saved to the next. */
export function LineDetailPanel(props: LineDetailPanelProps): ReactNode {
  return <LinePanel key={props.lineId} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    width: sizes.sidePanel,
    height: '100%',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  heading: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.md },
  actions: { justifyContent: 'flex-end', gap: 0, marginRight: -space.md },
  scroller: { outlineOffset: -2 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.lg },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
