import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { darkPalette } from '../../styles/palettes';
import { PaletteOverride } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './overlays.styles';
import { hideToast, useToast } from '../../stores/toast';

/** Above the tab bar and the create button. */
const CLEARANCE = 88;

const config = { app: () => <ToastBody /> };

/** Over a sheet, a toast stands at the top, clear of its fields and buttons. */
export function ToastHost({ overSheet }: { overSheet: boolean }) {
  const { toast, raisedBy } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const position = overSheet ? 'top' : 'bottom';
  const topOffset = top + space.sm;
  const bottomOffset = bottom + Math.max(CLEARANCE, raisedBy + space.sm);
  useEffect(() => {
    if (toast) Toast.show({ type: 'app', autoHide: false, position, topOffset, bottomOffset });
  }, [toast, position, topOffset, bottomOffset]);
  return toast && <Toast config={config} />;
}

function ToastBody() {
  const styles = useStyles();
  const { toast } = useToast();
  if (!toast) return null;
  const { message, isError, action } = toast;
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
