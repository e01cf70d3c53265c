import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_SHADOW } from '@/src/theme/metrics';

import { Button } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';
import { attempt, type ToastContent } from './toasts';
import { Topmost } from './Topmost';

const ICONS = { info: 'info', success: 'checked', error: 'warning' } as const;

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastContent>) {
  const { headline, cause, kind = 'info', action } = props;
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      testID="toast"
      className="min-h-[52px] w-[92%] max-w-[420px] flex-row items-center gap-3 rounded-prompt border border-hairline/50 bg-card pl-4 pr-2"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon name={ICONS[kind]} tone={kind === 'error' ? 'danger' : 'accent'} />
      <View className="flex-1 py-2.5">
        <Label variant="callout" weight="semibold" numberOfLines={4}>
          {headline}
        </Label>
        {cause ? (
          <Label variant="caption" tone="muted" numberOfLines={6}>
            {cause}
          </Label>
        ) : null}
      </View>
      {action && (
        <Button
          kind="tinted"
          title={action.label}
          onPress={() => {
            hide();
            void attempt(action.onPress);
          }}
        />
      )}
    </View>
  );
}

const CONFIG: ToastConfig = { notice: (toast) => <ToastCard {...toast} /> };

/** Mounted once, at the root. Toasts hang below the header, so that its buttons stay in reach. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Topmost>
      <Toast config={CONFIG} type="notice" topOffset={top + 60} />
    </Topmost>
  );
}
