import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/src/components/shared/Button';
import { SosButton } from '@/src/components/shared/SosButton';
import { SosContext } from '@/src/context/SosContext';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import type { DateTimePickerProps } from '../dateTimePicker';
import { formatPickerValue, toPickerDates } from './pickerValue';

/** The iOS picker is a bare control, so this adds the modal, the title and the buttons. */
export function IosPickerSheet(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { value, minimumDate, maximumDate } = toPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const sosTrigger = use(SosContext);
  // A native modal covers the whole app, so it must close for the countdown to show.
  const closingSosTrigger = sosTrigger && {
    ...sosTrigger,
    startCountdown: () => {
      sosTrigger.startCountdown();
      onCancel();
    },
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row padding="gutter">
            <Text variant="title" role="heading" flex={1}>
              {title}
            </Text>
            <SosContext value={closingSosTrigger}>
              <SosButton />
            </SosContext>
          </Row>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // en-GB gives a 24-hour clock and weeks that start on Monday.
            locale="en-GB"
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <Row gap="sm" padding="gutter" wrap>
            <Button isExpanded variant="secondary" label="Cancel" onPress={onCancel} />
            <Button
              isExpanded
              label="Done"
              onPress={() => onConfirm(formatPickerValue(selectedDate, mode))}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  // No horizontal padding: the calendar needs the full width of a 320-point screen.
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
}));
