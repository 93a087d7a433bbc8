import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { type ComponentRef, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Text } from '@/src/design-system/Text';
import { radius } from '@/src/design-system/tokens';

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;
/** The empty rows at each end that let the first and the last value reach the centre. */
const SPACER_ROW_COUNT = 2;

interface PickerWheelProps {
  label: string;
  minimum: number;
  maximum: number;
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A scrolling column of consecutive integers. The centred one is the value. */
export function PickerWheel({
  label,
  minimum,
  maximum,
  value,
  formatValue = String,
  onChange,
}: PickerWheelProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centeredValueRef = useRef<number>(null);

  useEffect(() => {
    if (centeredValueRef.current === value) return;
    centeredValueRef.current = value;
    scrollViewRef.current?.scrollTo({ y: (value - minimum) * ROW_HEIGHT, animated: false });
  }, [value, minimum]);

  function selectValueAtOffset(offsetY: number) {
    const centeredValue = clamp(minimum + Math.round(offsetY / ROW_HEIGHT), minimum, maximum);
    centeredValueRef.current = centeredValue;
    onChange(centeredValue);
  }

  const spacerRows = range(SPACER_ROW_COUNT).map((index) => (
    <View key={index} style={styles.row} />
  ));

  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <View style={styles.selection} />
      <ScrollView
        ref={scrollViewRef}
        // In a browser, paging snaps to each child.
        pagingEnabled
        scrollEventThrottle={16}
        onScroll={(event) => selectValueAtOffset(event.nativeEvent.contentOffset.y)}
      >
        {spacerRows}
        {range(minimum, maximum + 1).map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.row}
          >
            <Text
              allowFontScaling={false}
              variant={option === value ? 'section' : 'body'}
              color={option === value ? 'text' : 'muted'}
            >
              {formatValue(option)}
            </Text>
          </Pressable>
        ))}
        {spacerRows}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wheel: { flex: 1, height: VISIBLE_ROW_COUNT * ROW_HEIGHT },
  selection: {
    position: 'absolute',
    top: SPACER_ROW_COUNT * ROW_HEIGHT,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
