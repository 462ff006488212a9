import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../stores/toast';
import type { Toast } from '../../stores/toast';
import { darkPalette } from '../../styles/palettes';
import { PaletteOverride } from '../../styles/theme';
import { foot, space } from '../../styles/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './overlays.styles';

interface Props {
  isInFront: boolean;
  overSheet: boolean;
}

/**
 * A toast stands above the controls at the foot of the screen, or at the top when a sheet is open
 * or the screen asks. It appears in place: on its way in, it would take those controls' taps.
 */
export function ToastHost({ isInFront, overSheet }: Props) {
  const styles = useStyles();
  const { toast, obstacles } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const header = obstacles.find(({ edge }) => edge === 'top');
  const ceiling = overSheet ? top : header?.height;
  const clearance = Math.max(foot.createButton, ...obstacles.map(({ height }) => height));
  const place =
    ceiling === undefined
      ? { marginBottom: bottom + clearance + space.sm }
      : { marginTop: ceiling + space.sm, marginBottom: 'auto' as const };
  // Mounted even when it is empty, so that it hears the keyboard open.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.toastStage}>
      {isInFront && toast && (
        <View style={[styles.toastPlace, place]}>
          <ToastBody {...toast} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function ToastBody({ message, isError, action }: Toast) {
  const styles = useStyles();
  return (
    <PaletteOverride value={darkPalette}>
      <View role={isError ? 'alert' : 'status'} style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'danger' : 'success'}
        />
        <Text variant="small" grow style={styles.toastText}>
          {message}
        </Text>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </PaletteOverride>
  );
}
