import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/lib/state/hooks';
import type { Tone } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  tone,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay label={title} animationType="fade" onClose={onCancel}>
      <View className="flex-1 items-center justify-center p-page">
        <Scrim onPress={onCancel} />
        <View
          className="w-full max-w-sm shrink rounded-panel border border-outline bg-surface"
          style={{ marginTop: top, marginBottom: bottom }}
        >
          <ScrollView bounces={false}>
            <View className="gap-2 p-5">
              <Text role="heading" variant="title" weight="bold">
                {title}
              </Text>
              <Text color="onSurfaceVariant">{body}</Text>
              <View className="flex-row flex-wrap justify-end gap-x-6 gap-y-1 pt-3">
                <Button
                  variant="text"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                />
                <Button tone={tone} label={confirmLabel} onPress={onConfirm} />
              </View>
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}
