import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import type { IconName } from '@/src/design-system/Icon';
import { radius } from '@/src/design-system/tokens';

import { Button, type LabeledAction } from './Button';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';

interface FloatingButtonProps extends LabeledAction {
  icon?: IconName;
}

/** Pass it as the `floatingButton` of a `Screen`, which positions it and pads the content. */
export function FloatingButton({ icon = 'plus', ...action }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <IsPinnedContext value>
        <Button icon={icon} {...action} />
      </IsPinnedContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  shadow: { maxWidth: '100%', borderRadius: radius.card, boxShadow: shadows.floating },
}));
