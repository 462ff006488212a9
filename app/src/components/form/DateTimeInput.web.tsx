import { useIsDark, usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET, typography } from '../../styles/tokens';
import { InputFrame } from './InputFrame';
import type { DateTimeInputProps } from './DateTimeInput.types';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minuteInterval = 1,
}: DateTimeInputProps) {
  const colors = usePalette();
  const dark = useIsDark();
  return (
    <InputFrame>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        step={mode === 'time' ? minuteInterval * 60 : undefined}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: TOUCH_TARGET,
          padding: `0 ${space.md}px`,
          border: 0,
          background: 'none',
          color: value ? colors.text : colors.muted,
          colorScheme: dark ? 'dark' : 'light',
          font: `${typography.body.fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
        }}
      />
    </InputFrame>
  );
}
